import { getBitmapBudget } from './get-bitmap-budget';

test('keeps icons at 48 dp in a 6 × 6 widget on a typical phone', () => {
  expect(getBitmapBudget({ widthPx: 1080, heightPx: 2400, density: 2.625 }, 36).iconSizePx).toBe(126);
});

test.each([
  { widthPx: 320, heightPx: 480, density: 1 },
  { widthPx: 480, heightPx: 800, density: 1.5 },
  { widthPx: 720, heightPx: 1280, density: 2.75 },
  { widthPx: 1080, heightPx: 2400, density: 2.625 },
  { widthPx: 1440, heightPx: 3120, density: 4.5 },
])("keeps both schemes of a 6 × 6 widget under Android's limit on $widthPx × $heightPx", (screenMetrics) => {
  const { iconSizePx, backgroundPixelCount } = getBitmapBudget(screenMetrics, 36);

  const sizeBytes = 2 * 4 * (37 * iconSizePx ** 2 + backgroundPixelCount);
  expect(sizeBytes).toBeLessThan(screenMetrics.widthPx * screenMetrics.heightPx * 6);
});
