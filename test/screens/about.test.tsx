import { screen } from '@testing-library/react-native';

import { createTestDependencies } from '@test/support/create-test-dependencies';
import { pressControl, renderApp } from '@test/support/render-app';

test('shows the version', async () => {
  await renderApp(await createTestDependencies(), '/about');

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test('shows the license text of a package', async () => {
  await renderApp(await createTestDependencies(), '/about');

  await pressControl('Open-source licenses');
  await pressControl('AndroidX and Media3, Apache-2.0');

  expect(screen.getByText(/Apache License Version 2\.0/)).toBeOnTheScreen();
});
