import { createFolderLayout, findCell } from './folder-layout';

const GRID = { viewMode: 'grid', folderCount: 4, itemCount: 10, width: 368, fontScale: 1 } as const;

test.each([
  { width: 336, fontScale: 1, expectedColumnCounts: [3, 4] },
  { width: 696, fontScale: 1, expectedColumnCounts: [6, 8] },
  { width: 336, fontScale: 2, expectedColumnCounts: [2, 2] },
])(
  'has $expectedColumnCounts columns at width=$width and fontScale=$fontScale',
  ({ expectedColumnCounts, ...options }) => {
    const { sections } = createFolderLayout({ ...GRID, ...options });

    expect(sections.map((section) => section.columnCount)).toEqual(expectedColumnCounts);
  },
);

test('starts a new row for the shortcuts', () => {
  expect(createFolderLayout(GRID).rows.map((row) => row.itemCount)).toEqual([3, 1, 4, 2]);
});

test.each([
  { label: 'the first tile', point: { x: 10, y: 10 }, expected: { index: 0, isInside: true } },
  { label: 'a tile in the second row', point: { x: 10, y: 160 }, expected: { index: 3, isInside: true } },
  { label: 'the space after the last tile', point: { x: 300, y: 160 }, expected: { index: 3, isInside: false } },
  { label: 'the second shortcut', point: { x: 120, y: 320 }, expected: { index: 5, isInside: true } },
  { label: 'the header', point: { x: 300, y: -20 }, expected: { index: 0, isInside: false } },
  { label: 'the space below the list', point: { x: 10, y: 5_000 }, expected: { index: 9, isInside: false } },
])('finds the cell for $label', ({ point, expected }) => {
  expect(findCell(createFolderLayout(GRID), point)).toMatchObject(expected);
});

test('measures the fraction vertically in a list', () => {
  const layout = createFolderLayout({ ...GRID, viewMode: 'list' });

  expect(findCell(layout, { x: 5, y: 105 })).toMatchObject({ index: 1, fraction: 0.5 });
});
