import { country as countryCode, postcode, town } from '@swapshelf/contracts/places';
import { OperatorError } from '../../platform/operator-error.ts';
import { inSlices } from '../../platform/slices.ts';
import { decodeText } from '../../platform/spreadsheet/read-spreadsheet.ts';
import { isZip, unzip } from '../../platform/zip.ts';

/** One line of a GeoNames postal file: a place that a postcode serves. */
export interface PostalPlace {
  country: string;
  postcode: string;
  town: string;
  municipality: string;
  lat: number;
  lng: number;
}

/** Portugal, the largest file of the euro area, has 17 MB and 207,000 lines. */
export const MAX_POSTAL_BYTES = 64 * 2 ** 20;
const MAX_LINES = 1_000_000;
const COLUMNS = 11;

export const isPostalText = (name: string) => /\.(txt|tsv)$/i.test(name) && !isClutter(name);
export const isClutter = (name: string) => /(^|\/)(readme|licen[cs]e|\.)[^/]*$/i.test(name);

function coordinate(text: string, max: number) {
  const value = Number(text.replace(',', '.'));
  return Math.abs(value) <= max ? value : undefined;
}

function readLine(line: string, number: number): PostalPlace[] {
  if (line.trim() === '') return [];
  const cells = line.split('\t').map((cell) => cell.trim());
  const refuse = (cause: string) => new OperatorError(`line ${number}: ${cause}`);
  if (cells.length < COLUMNS)
    throw refuse('expected the 12 tab-separated columns of a GeoNames postal file');
  const [
    code = '',
    typed = '',
    name = '',
    ,
    ,
    district = '',
    ,
    municipality = '',
    ,
    north = '',
    east = '',
  ] = cells;
  const country = countryCode.safeParse(code).data;
  const [lat, lng] = [coordinate(north, 90), coordinate(east, 180)];
  if (!country) throw refuse(`“${code.slice(0, 20)}” is not a country code`);
  if (lat === undefined || lng === undefined) throw refuse('the coordinates are not valid');
  // GeoNames leaves some places without a position; 0,0 would put them in the Atlantic.
  if (!north || !east || (lat === 0 && lng === 0)) return [];
  const label = town.safeParse((name || municipality || district || typed).slice(0, 100)).data;
  const shown = postcode.safeParse(typed.replace(/ (CEDEX|SP|AIR|CITYSSIMO)\b.*/, '')).data;
  if (!label || !shown) throw refuse('the postcode or the place name is not valid');
  return [{ country, postcode: shown, town: label, municipality, lat, lng }];
}

/** The places of a GeoNames postal file or of its zip. One bad line refuses the file. */
export async function readPostalFile(bytes: Uint8Array): Promise<PostalPlace[]> {
  const texts = isZip(bytes)
    ? [...(await unzip(bytes, { maxBytes: MAX_POSTAL_BYTES, wanted: isPostalText })).values()]
    : [bytes];
  const places: PostalPlace[] = [];
  for (const text of texts) {
    // Not CSV: a quotation mark in these files is part of a name.
    const lines = decodeText(text).split(/\r\n?|\n/, MAX_LINES + 1);
    if (lines.length > MAX_LINES) throw new OperatorError(`more than ${MAX_LINES} lines`);
    let number = 0;
    for await (const slice of inSlices(lines, 2000)) {
      places.push(...slice.flatMap((line) => readLine(line, ++number)));
    }
  }
  if (places.length === 0) throw new OperatorError('no postcodes were found in it');
  return places;
}
