export type DecimalMark = '.' | ',';

const BLANK = /^(|-+|–|—|n\/?a|nan|null|none|\\N)$/i;

/** Empty, or what a spreadsheet or script writes for nothing. */
export const isBlank = (cell: string) => BLANK.test(cell);

export const looksNumeric = (cell = '') => /^\s*['+−-]?[.,]?\d/.test(cell) || isBlank(cell.trim());

/** "1,250" is 1.25 to some lifters and 1250 to others. */
const EITHER_WAY = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** The decimal mark that a cell gives away, if it does. */
export function decimalMarkIn(cell: string): DecimalMark | undefined {
  const mark = /^[^:]*([.,])\d+(e[+-]?\d+)?$/i.exec(cell)?.[1] as DecimalMark | undefined;
  if (!mark || EITHER_WAY.test(cell)) return undefined;
  const repeats = cell.indexOf(mark) !== cell.lastIndexOf(mark);
  return repeats === (mark === '.') ? ',' : '.';
}

const WRITTEN_WITH = {
  '.': /^[+-]?((\d{1,3}(,\d{3})+|\d+)(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i,
  ',': /^[+-]?((\d{1,3}(\.\d{3})+|\d+)(,\d*)?|,\d+)(e[+-]?\d+)?$/i,
};

/**
 * A number as an app or a spreadsheet writes it, or NaN. `fileMark` is called only for a cell
 * that could be read either way.
 */
export function readNumber(cell: string, fileMark: (cell: string) => DecimalMark): number {
  if (/^\d+(\.\d\d?)?$/.test(cell)) return Number(cell);
  const text = cell.replace(/^'|[\s'’](?=\d{3}(?!\d))/g, '').replace('−', '-');
  const mark = EITHER_WAY.test(text) ? fileMark(text) : (decimalMarkIn(text) ?? '.');
  if (!WRITTEN_WITH[mark].test(text)) return NaN;
  return Number(text.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.'));
}
