import { isUtf8 } from 'node:buffer';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import { Problem } from '../problem.ts';
import { isZip } from '../zip.ts';
import { readCsv } from './read-csv.ts';
import { readSheets } from './read-workbook.ts';
import type { SheetOptions, SheetRow } from './sheet-row.ts';

const SAMPLE_BYTES = 32 * 1024;

/** Reading a whole large file would hold the process up for seconds. */
function sampleOf(bytes: Uint8Array) {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - SAMPLE_BYTES / 2);
  return bytes.subarray(start, start + SAMPLE_BYTES);
}

/** A text file's content, in whichever encoding it was saved. */
export function decodeText(bytes: Uint8Array): string {
  const encoding = (isUtf8(bytes) ? 'utf-8' : detect(sampleOf(bytes))) ?? 'unknown';
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : undefined;
  if (text === undefined || text.includes('\0')) throw new Problem(422, 'catalogue.files.notText');
  return text.normalize();
}

/** The sheets of an Excel file, or a CSV as one sheet: trimmed text, without the blank rows. */
export const readAllSheets = async (
  bytes: Uint8Array,
  options: SheetOptions,
): Promise<{ name: string | null; rows: SheetRow[] }[]> =>
  isZip(bytes)
    ? readSheets(bytes, options.maxRows)
    : [{ name: null, rows: await readCsv(decodeText(bytes), options) }];
