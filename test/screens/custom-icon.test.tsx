import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo } from 'react-native';

import { GIF_FILE } from '@test/support/asset-files';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getChildren, insertBookmark } from '@test/support/items';
import { pressControl, renderApp, typeText } from '@test/support/render-app';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

test('a custom icon is saved with its glyph and motion', async () => {
  const item = await insertBookmark(dependencies, { name: 'Flights' });
  await renderApp(dependencies, `/edit?itemId=${item.id}`);

  await pressControl(/^Icon/);
  await pressControl(/^Symbol/);
  await typeText('Search symbols', 'takeoff');
  await pressControl('Airplane takeoff');
  await pressControl(/^Motion/);
  await pressControl('Swing');
  await pressControl('Save');

  await waitFor(async () =>
    expect(await getChildren(dependencies)).toMatchObject([
      { iconKind: 'glyph', iconRef: 'airplane-takeoff', iconMotion: 'swing' },
    ]),
  );
});

test.each([
  [false, true],
  [true, false],
])('a GIF icon, with reduced motion %j, has autoplay=%j', async (isMotionReduced, expectedAutoplay) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(isMotionReduced);
  const { reference } = await dependencies.appFiles.writeBytes(GIF_FILE.content, 'gif');
  await insertBookmark(dependencies, { name: 'Flights', iconKind: 'image', iconRef: reference });

  await renderApp(dependencies);

  await screen.findByText('Flights');
  await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.autoplay).toBe(expectedAutoplay));
});

test.each(['glyph', 'image', 'app'] as const)(
  'iconKind=%s with an unknown reference shows the monogram',
  async (iconKind) => {
    await insertBookmark(dependencies, { name: 'Flights', iconKind, iconRef: 'no.such.icon' });

    await renderApp(dependencies);

    expect(await screen.findByText('E', { includeHiddenElements: true })).toBeOnTheScreen();
  },
);
