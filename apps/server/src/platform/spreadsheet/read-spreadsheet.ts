import { isUtf8 } from 'node:buffer';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import { Problem } from '../problem.ts';
import { isZip } from '../zip.ts';
import { readCsv } from './read-csv.ts';
import { readWorkbook } from './read-workbook.ts';
import type { SheetOptions, SheetRow } from './sheet-row.ts';

/** A text file's content, in whichever encoding it was saved. */
export function decodeText(bytes: Uint8Array): string {
  const encoding = (isUtf8(bytes) ? 'utf-8' : detect(bytes)) ?? 'unknown';
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : undefined;
  if (text === undefined || text.includes('\0')) throw new Problem(422, 'catalogue.files.notText');
  return text.normalize();
}

/** The rows of a CSV or Excel file as trimmed text, without the blank ones. */
export const readSpreadsheet = async (
  bytes: Uint8Array,
  options: SheetOptions,
): Promise<SheetRow[]> =>
  isZip(bytes) ? readWorkbook(bytes, options) : readCsv(decodeText(bytes), options);
