import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import Papa from 'papaparse';
import { unescapeCell } from '../csv.ts';
import { Problem } from '../problem.ts';
import { addRow, HEADER_SEARCH_ROWS, type SheetOptions, type SheetRow } from './sheet-row.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 64 * 1024;
/** Excel's own way of naming the delimiter. */
const SEPARATOR_LINE = /^"?sep=(.)"?(?=\n)/;

function chooseDelimiter(text: string, isHeader: SheetOptions['isHeader']) {
  const start = text.slice(0, CHUNK_LENGTH);
  const preview = HEADER_SEARCH_ROWS;
  const [widest] = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(start, { delimiter, preview, skipEmptyLines: true });
    return { delimiter, width: data.find((cells) => isHeader?.(cells))?.length ?? 0 };
  }).sort((a, b) => b.width - a.width);
  if (widest && widest.width > 1) return widest.delimiter;
  const guess = Papa.parse(start, { delimitersToGuess: DELIMITERS, preview, skipEmptyLines: true });
  // One column: a comma in it is then part of a title.
  return guess.errors.some(({ type }) => type === 'Delimiter') ? '\t' : guess.meta.delimiter;
}

async function* chunksOf(text: string) {
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    yield text.slice(start, start + CHUNK_LENGTH);
    await setImmediate();
  }
}

export function readCsv(saved: string, { maxRows, isHeader }: SheetOptions): Promise<SheetRow[]> {
  const withSeparator = saved.replace(/\r\r\n|\r\n?/g, '\n');
  const text = withSeparator.replace(SEPARATOR_LINE, '');
  const delimiter = SEPARATOR_LINE.exec(withSeparator)?.[1] ?? chooseDelimiter(text, isHeader);
  const source = Readable.from(chunksOf(text));
  const rows: SheetRow[] = [];
  let line = 1;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',
      step({ data: cells, errors }) {
        if (errors.length > 0) {
          throw new Problem(422, 'catalogue.files.quotes', { values: { line } });
        }
        addRow(rows, line, cells.map(unescapeCell), maxRows);
        line += cells.join('').split('\n').length;
      },
      complete: () => resolve(rows),
      error(error) {
        source.destroy();
        reject(error);
      },
    });
  });
}
