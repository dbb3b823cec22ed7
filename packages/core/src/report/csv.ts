import Papa from 'papaparse';
import { TASK_BATCH_SIZE, type Task } from '../diary/task';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern does not match a formula that spans several lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export type CsvCell = string | number | null | undefined;

/** Formats one row per item. A text cell that a spreadsheet would evaluate gets a leading apostrophe. */
export function* formatCsv<Item>(
  header: string[],
  items: readonly Item[],
  getRow: (item: Item) => CsvCell[],
): Task<string> {
  const formatRows = (rows: CsvCell[][]): string => `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
  const chunks = [BYTE_ORDER_MARK, formatRows([header])];
  for (let start = 0; start < items.length; start += TASK_BATCH_SIZE) {
    chunks.push(formatRows(items.slice(start, start + TASK_BATCH_SIZE).map(getRow)));
    yield;
  }
  return chunks.join('');
}
