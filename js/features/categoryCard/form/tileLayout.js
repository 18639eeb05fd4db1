import {SPACING} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeProvider';
import {estimateTextWidth} from '../../../theme/typography';
import {useForm} from './FormContext';

export const TILE_GAP = SPACING.sm;
export const GRID_GAP = 6;
export const GRID_TILE_PADDING = 3;

const MAX_GRID_COLUMN_COUNT = 4;
const MIN_GRID_TILE_WIDTH = 68;
const SHORT_TILE_PADDING = 2 * (SPACING.md + 1);

function getGridColumnCount(options, width, scale) {
  const words = options.flatMap(option => option.label.match(/[^ -]+-?/g));
  const wordWidths = words.map(word => estimateTextWidth(word, 'caption', scale) + 2 * GRID_TILE_PADDING);
  const fittingCount = Math.floor((width + GRID_GAP) / (Math.max(MIN_GRID_TILE_WIDTH, ...wordWidths) + GRID_GAP));
  const rowCount = Math.ceil(options.length / Math.max(1, Math.min(fittingCount, MAX_GRID_COLUMN_COUNT)));
  return Math.ceil(options.length / rowCount);
}

export function isFullWidthOption(option) {
  return Boolean(option.description || option.illustrationId);
}

function countWrappedRows(options, width, scale) {
  let rowCount = 0;
  let remainingWidth = 0;
  options.forEach(option => {
    const tileWidth = isFullWidthOption(option)
      ? width
      : estimateTextWidth(option.label, 'body', scale) + SHORT_TILE_PADDING;
    if (tileWidth > remainingWidth) {
      rowCount += 1;
      remainingWidth = width;
    }
    remainingWidth -= tileWidth + TILE_GAP;
  });
  return rowCount;
}

/** Splits `options` into a grid of illustrations and wrapping tiles, for the step's width and the text scale. */
export function useTileLayout(options) {
  const width = useForm().stepWidth;
  const scale = useTheme().totalScale;
  const illustratedOptions = options.filter(option => option.illustrationId);
  const allowsGrid = illustratedOptions.length > 1 && illustratedOptions.every(option => !option.description);
  const columnCount = allowsGrid ? getGridColumnCount(illustratedOptions, width, scale) : 1;
  // Two columns with an odd tile left over take more height than thumbnail rows.
  const fillsGrid = columnCount > 2 || (columnCount === 2 && illustratedOptions.length % 2 === 0);
  const gridOptions = fillsGrid ? illustratedOptions : [];
  const wrappedOptions = options.filter(option => !gridOptions.includes(option));
  return {
    gridOptions,
    gridTileWidth: Math.floor((width - (columnCount - 1) * GRID_GAP) / columnCount),
    wrappedOptions,
    rowCount: Math.ceil(gridOptions.length / columnCount) + countWrappedRows(wrappedOptions, width, scale),
  };
}
