import { foldText } from '@swapshelf/contracts/titles';
import { Problem } from '../../../platform/problem.ts';
import { readCsv } from '../../../platform/spreadsheet/read-csv.ts';
import { decodeText } from '../../../platform/spreadsheet/read-spreadsheet.ts';
import { readWorkbook } from '../../../platform/spreadsheet/read-workbook.ts';
import {
  MAX_COLUMNS,
  tooManyRows,
  type SheetRow,
} from '../../../platform/spreadsheet/sheet-row.ts';
import { isZip } from '../../../platform/zip.ts';
import { quotable } from '../../../platform/quotable.ts';
import { entryFields, type EntryField } from './file-entry.ts';

/** A file cut into its entries, before their values are read. */
export interface FileRecords {
  /** What `position` counts: lines of a table, or the objects of a JSON list. */
  unit: 'line' | 'entry';
  records: FileRecord[];
  ignored: Set<string>;
}

export interface FileRecord {
  position: number;
  values: Partial<Record<EntryField, unknown>>;
  /** The text key of what is wrong with the record as a whole. */
  fault?: string;
}

const OTHER_NAMES: Partial<Record<EntryField, string[]>> = {
  title: ['name', 'titel', 'game title'],
  platforms: ['platform', 'plattform', 'plattformen', 'console'],
  releaseYear: ['year', 'jahr', 'release date'],
  coverUrl: ['cover'],
  screenshotUrls: ['screenshots', 'screenshot url'],
  videoUrls: ['videos', 'video url'],
  description: ['beschreibung'],
  aliases: ['alias'],
  barcodes: ['barcode', 'ean', 'upc', 'gtin'],
  credit: ['credits'],
};

const nameKey = (name: string) => foldText(name).replace(/[^a-z\d]/g, '');
const FIELD_BY_NAME = new Map(
  entryFields.flatMap((field) =>
    [field, ...(OTHER_NAMES[field] ?? [])].map((name) => [nameKey(name), field] as const),
  ),
);
const fieldNamed = (name: string) => FIELD_BY_NAME.get(nameKey(name));

function isHeader(cells: string[]) {
  const fields = cells.map(fieldNamed);
  return fields.includes('title') && fields.includes('platforms');
}

function fromTable(rows: SheetRow[]): FileRecords {
  const headerAt = rows.findIndex(({ cells }) => isHeader(cells));
  const header = rows[headerAt]?.cells;
  if (!header) throw new Problem(422, 'catalogue.files.noHeader');
  const fields = header.map(fieldNamed);
  const twice = fields.find((field, column) => field && fields.indexOf(field) < column);
  if (twice) throw new Problem(422, 'catalogue.files.columnTwice', { values: { field: twice } });

  const records = rows
    .slice(headerAt + 1)
    // Files that were joined, or printed in pages, repeat their header.
    .filter(({ cells }) => !header.every((name, column) => cells[column] === name))
    .map(({ line, cells }) => {
      const values: FileRecord['values'] = {};
      fields.forEach((field, column) => field && (values[field] = cells[column]));
      const spillsOver = cells.slice(header.length).some(Boolean);
      return {
        position: line,
        values,
        fault: spillsOver ? 'catalogue.rows.extraCells' : undefined,
      };
    });
  const ignored = new Set(header.filter((name, column) => name && !fields[column]));
  return { unit: 'line', records, ignored };
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Problem(422, 'catalogue.files.json', {
      values: { cause: quotable((error as Error).message, 200) },
    });
  }
}

/** A list of games, an object that holds one such list, or a single game. */
function entriesOf(json: unknown): unknown[] {
  if (Array.isArray(json)) return json;
  if (!isObject(json) || Object.keys(json).some((name) => fieldNamed(name) === 'platforms')) {
    return [json];
  }
  const [list, ...others] = Object.values(json).filter(Array.isArray);
  return list && others.length === 0 ? list : [json];
}

/** A game is an object with a few lists. Counted before parsing, as each costs far more than its bytes. */
const MAX_BRACKETS_A_ROW = 10;

function fromJson(text: string, maxRows: number): FileRecords {
  for (let count = 0, brackets = /[[{]/g; brackets.test(text);) {
    if (++count > maxRows * MAX_BRACKETS_A_ROW) throw tooManyRows(maxRows);
  }
  const entries = entriesOf(parseJson(text));
  if (entries.length > maxRows) throw tooManyRows(maxRows);

  const ignored = new Set<string>();
  const fields = new Map<string, EntryField | undefined>();
  const records = entries.map((entry, index) => {
    const record: FileRecord = { position: index + 1, values: {} };
    if (!isObject(entry)) return { ...record, fault: 'catalogue.rows.notAGame' };
    for (const name of Object.keys(entry)) {
      if (!fields.has(name)) fields.set(name, fieldNamed(name));
      if (fields.size > MAX_COLUMNS) {
        throw new Problem(413, 'catalogue.files.tooManyFields', { values: { limit: MAX_COLUMNS } });
      }
      const field = fields.get(name);
      if (!field) ignored.add(name);
      else if (field in record.values) record.fault = 'catalogue.rows.fieldTwice';
      else record.values[field] = entry[name];
    }
    return record;
  });
  return { unit: 'entry', records, ignored };
}

const JSON_START = /^\s*(?:\{|\[\s*[{\]/]|\/[/*][^]*?\[\s*\{)/;

async function readAny(bytes: Uint8Array, maxRows: number) {
  if (isZip(bytes)) return fromTable(await readWorkbook(bytes, { maxRows, isHeader }));
  const text = decodeText(bytes);
  if (JSON_START.test(text.slice(0, 1000))) return fromJson(text, maxRows);
  return fromTable(await readCsv(text, { maxRows, isHeader }));
}

/** Judges by the content, not the name: CSV, Excel or JSON. */
export async function readRecords(bytes: Uint8Array, maxRows: number): Promise<FileRecords> {
  const file = await readAny(bytes, maxRows);
  if (file.records.length > maxRows) throw tooManyRows(maxRows);
  if (file.records.length === 0) throw new Problem(422, 'catalogue.files.noGames');
  return file;
}
