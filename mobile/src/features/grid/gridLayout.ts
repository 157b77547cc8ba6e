export const ROW_HEIGHT = 48;
export const CELL_MARGIN = 2;
export const GUTTER_WIDTH = 48;
/** `ROW_HEIGHT` is fixed, so font scaling inside the grid is capped. */
export const MAX_FONT_SCALE = 1.25;

const RIGHT_MARGIN = 6;
const MIN_COLUMN_WIDTH = 66;
const MIN_WIDE_COLUMN_WIDTH = 100;
const MAX_NARROW_NAME_LENGTH = 14;
/** The visible fraction of the last column, which signals that the grid scrolls horizontally. */
const PARTIAL_COLUMN = 0.5;
const OVERSCAN_COLUMN_COUNT = 1;

/** Long names need wider columns, or they would be truncated to the same text. */
export function getMinColumnWidth(courts: { name: string }[], fontScale: number): number {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const hasLongName = courts.some(({ name }) => name.length * scale > MAX_NARROW_NAME_LENGTH);
  return hasLongName ? MIN_WIDE_COLUMN_WIDTH : MIN_COLUMN_WIDTH;
}

/** Returns the column width and the range of columns to render; `endColumnIndex` is exclusive. */
export function computeGridLayout(
  viewportWidth: number,
  courtCount: number,
  firstVisibleIndex: number,
  minColumnWidth = MIN_COLUMN_WIDTH,
) {
  const availableWidth = viewportWidth - GUTTER_WIDTH - RIGHT_MARGIN;
  const columnCapacity = availableWidth / minColumnWidth;
  const visibleColumns =
    courtCount <= columnCapacity
      ? courtCount
      : Math.floor(columnCapacity - PARTIAL_COLUMN) + PARTIAL_COLUMN;
  const columnWidth = Math.floor(availableWidth / visibleColumns);
  const visibleCount = Math.ceil(visibleColumns);
  const clampedIndex = Math.min(firstVisibleIndex, courtCount - visibleCount);
  return {
    viewportWidth,
    columnWidth,
    contentWidth: Math.max(viewportWidth, GUTTER_WIDTH + courtCount * columnWidth + RIGHT_MARGIN),
    startColumnIndex: Math.max(0, clampedIndex - OVERSCAN_COLUMN_COUNT),
    endColumnIndex: Math.min(courtCount, clampedIndex + visibleCount + OVERSCAN_COLUMN_COUNT),
  };
}
