import type { ViewMode } from '@/domain/folder-style';
import { ROW_GAP, SPACING } from '@/ui/tokens';

export const TILE_GAP = SPACING.sm;
const PANEL_PADDING = 6;

const MIN_TILE_WIDTH = 104;
const MIN_ICON_CELL_WIDTH = 80;

export type CellKind = 'folderTile' | 'iconCell' | 'listRow';

/** A run of equally sized cells. `cellWidth` and `cellHeight` include the gap to the next cell. */
export type Section = {
  kind: CellKind;
  firstIndex: number;
  itemCount: number;
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
  left: number;
  top: number;
};

/** One entry of the virtualized list. */
export type LayoutRow = {
  section: Section;
  firstIndex: number;
  itemCount: number;
  top: number;
  isFirst: boolean;
  isLast: boolean;
};

/** Every size is known without measuring, so a drag can hit-test cells that are not mounted. */
export type FolderLayout = { sections: Section[]; rows: LayoutRow[] };

export type Point = { x: number; y: number };

type LayoutOptions = { viewMode: ViewMode; folderCount: number; itemCount: number; width: number; fontScale: number };

function createSections({ viewMode, folderCount, itemCount, width, fontScale }: LayoutOptions): Section[] {
  if (viewMode === 'list') {
    const cellHeight = Math.ceil(27 + 41 * Math.max(1, fontScale)) + ROW_GAP;
    return [
      { kind: 'listRow', firstIndex: 0, itemCount, columnCount: 1, cellWidth: width, cellHeight, left: 0, top: 0 },
    ];
  }
  // Larger text gets fewer, wider columns.
  const widthScale = Math.max(1, (1 + fontScale) / 2);
  const tileColumnCount = Math.max(2, Math.floor((width + TILE_GAP) / (MIN_TILE_WIDTH * widthScale + TILE_GAP)));
  const tileHeight = Math.ceil(96 + 52 * fontScale) + TILE_GAP;
  const panelWidth = width - 2 * PANEL_PADDING;
  const iconColumnCount = Math.max(2, Math.floor(panelWidth / (MIN_ICON_CELL_WIDTH * widthScale)));
  return [
    {
      kind: 'folderTile',
      firstIndex: 0,
      itemCount: folderCount,
      columnCount: tileColumnCount,
      cellWidth: (width + TILE_GAP) / tileColumnCount,
      cellHeight: tileHeight,
      left: 0,
      top: 0,
    },
    {
      kind: 'iconCell',
      firstIndex: folderCount,
      itemCount: itemCount - folderCount,
      columnCount: iconColumnCount,
      cellWidth: panelWidth / iconColumnCount,
      cellHeight: Math.ceil(84 + 32 * fontScale),
      left: PANEL_PADDING,
      top: Math.ceil(folderCount / tileColumnCount) * tileHeight,
    },
  ];
}

function createRows(section: Section): LayoutRow[] {
  const rowCount = Math.ceil(section.itemCount / section.columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) => ({
    section,
    firstIndex: section.firstIndex + rowIndex * section.columnCount,
    itemCount: Math.min(section.columnCount, section.itemCount - rowIndex * section.columnCount),
    top: section.top + rowIndex * section.cellHeight,
    isFirst: rowIndex === 0,
    isLast: rowIndex === rowCount - 1,
  }));
}

export function createFolderLayout(options: LayoutOptions): FolderLayout {
  const sections = createSections(options).filter((section) => section.itemCount > 0);
  return { sections, rows: sections.flatMap(createRows) };
}

export function getCellOrigin(section: Section, itemIndex: number): Point {
  const offset = itemIndex - section.firstIndex;
  return {
    x: section.left + (offset % section.columnCount) * section.cellWidth,
    y: section.top + Math.floor(offset / section.columnCount) * section.cellHeight,
  };
}

export type CellHit = {
  section: Section;
  index: number;
  /** The point's position along the reading direction: 0 at the cell's start, 1 at its end. */
  fraction: number;
  /** False when the point lies outside every cell and `index` is only the nearest one. */
  isInside: boolean;
};

function clampIndex(value: number, maximum: number): number {
  return Math.max(0, Math.min(value, maximum));
}

/** The cell under `point`, or the nearest one. `null` for an empty layout. */
export function findCell({ sections }: FolderLayout, point: Point): CellHit | null {
  const section = sections.findLast(({ top }) => point.y >= top) ?? sections[0];
  if (section === undefined) {
    return null;
  }
  const columnIndex = clampIndex(Math.floor((point.x - section.left) / section.cellWidth), section.columnCount - 1);
  const rowIndex = Math.floor((point.y - section.top) / section.cellHeight);
  const offset = rowIndex * section.columnCount + columnIndex;
  const index = section.firstIndex + clampIndex(offset, section.itemCount - 1);
  const isInside = index === section.firstIndex + offset;
  const origin = getCellOrigin(section, index);
  const innerFraction =
    section.columnCount === 1 ? (point.y - origin.y) / section.cellHeight : (point.x - origin.x) / section.cellWidth;
  return { section, index, isInside, fraction: isInside ? innerFraction : Number(offset > 0) };
}
