import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { Text } from '@/ui/text';

import { ScreenErrorBoundary } from './screen-error-boundary';

test('Retry renders a screen again after it threw', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getText = jest.fn().mockImplementation(() => {
    throw new Error('render failed');
  });
  const FailingScreen = () => <Text>{getText()}</Text>;
  renderRouter({
    index: () => (
      <ScreenErrorBoundary>
        <FailingScreen />
      </ScreenErrorBoundary>
    ),
  });
  getText.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  consoleError.mockRestore();
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
