import * as z from 'zod';
import { normaliseBarcode } from '@swapshelf/contracts/barcodes';
import { line, text } from '@swapshelf/contracts/fields';
import * as games from '@swapshelf/contracts/games';
import { platformNamed } from '@swapshelf/contracts/platform-names';
import { platformId } from '@swapshelf/contracts/platforms';
import { FILE_SOURCE, type ImportRow } from './import-row.ts';

/** What spreadsheets and exports write where they have no value. */
const NO_VALUE = /^(?:|-+|[–—?…]|\.\.\.|#?n\/?a|nan|null|none|\\N|tb[ad]|unknown|\[\])$/i;

/** Spreadsheets and JSON writers turn "1942" and barcodes into numbers. */
const asText = (value: unknown) =>
  typeof value === 'number' || typeof value === 'string'
    ? String(value)
        .normalize()
        .replace(/[\u200b\ufeff\u00ad]/g, '')
        .trim()
    : value;

const isBlank = (value: unknown) =>
  value == null || (typeof value === 'string' && NO_VALUE.test(value));

const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(asText, z.unknown())
    .transform((value) => (isBlank(value) ? undefined : value))
    .pipe(schema.optional() as z.ZodOptional<Schema> & z.ZodType<unknown, unknown>)
    .optional();

/** A list is a JSON array, or text with separators, which may be an array pasted into a cell. */
const list = <Item extends z.ZodType>(item: Item, separator: RegExp, max: number) =>
  z.preprocess(
    (given) => {
      const value = asText(given);
      if (isBlank(value)) return [];
      if (typeof value !== 'string') return value;
      const pasted = /^\[\s*["'](.*)["']\s*\]$/s.exec(value)?.[1]?.split(/["']\s*,\s*["']/);
      return (pasted ?? value.split(separator)).filter((part) => part.trim());
    },
    z
      .array(optional(item))
      .max(max)
      .transform((items) => items.filter((one) => one !== undefined)),
  );

/** Reads a value with `parse`, and quotes it in the error where that gives nothing. */
const parsed = <Value>(parse: (value: string) => Value | null | undefined, message: string) =>
  z.string().transform((value, context) => {
    const result = parse(value);
    if (result != null) return result;
    context.addIssue({ code: 'custom', message, params: { value: value.slice(0, 60) } });
    return z.NEVER;
  });

const YEAR_FORMS = [
  /^(\d[,.'’\s]?\d{3})(?:[.,]0+)?$/,
  /^(\d{4})[-/.]\d{1,2}(?:[-/.]\d{1,2}(?:[T ][\d:.+Z-]+)?)?$/,
  /^\d{1,2}[-/.]\d{1,2}[-/.](\d{4})$/,
];

function parseYear(value: string) {
  const digits = YEAR_FORMS.map((form) => form.exec(value)?.[1]).find(Boolean);
  return games.releaseYear.safeParse(Number(digits?.replace(/\D/g, ''))).data;
}

function parseAddress(value: string) {
  const href = /^https?:\/\//i.test(value) ? URL.parse(value)?.href : undefined;
  return games.artUrl.safeParse(href).data;
}

const year = parsed(parseYear, 'catalogue.rows.year');
const address = parsed(parseAddress, 'catalogue.rows.address');
const video = parsed(
  (value) => (/^[\w-]{11}$/.test(value) ? games.youtubeUrl(value) : parseAddress(value)),
  'catalogue.rows.address',
);
// Addresses may hold commas, so only one that stands before the next address separates.
const BETWEEN_ADDRESSES = /[|\n]|[,;\s](?=\s*https?:)/;
// Not the stroke in "Xbox Series X|S".
const BETWEEN_PLATFORMS = /[,;\n]|[|/](?!s\b)/i;

const fileEntry = z.object({
  id: optional(line(200)),
  source: optional(
    z
      .string()
      .regex(/^[\w.-]{1,40}$/)
      .toLowerCase(),
  ),
  title: z.preprocess(
    (value) => asText(value ?? ''),
    line(games.MAX_TITLE_LENGTH, 1).refine(
      (title) => !title.includes('\ufffd'),
      'common.invalid.characters',
    ),
  ),
  platforms: list(parsed(platformNamed, 'catalogue.rows.platform'), BETWEEN_PLATFORMS, 40).refine(
    (platforms) => platforms.length > 0,
    'common.invalid.required',
  ),
  releaseYear: optional(year),
  releaseYears: optional(z.partialRecord(platformId, optional(year))),
  coverUrl: optional(address),
  screenshotUrls: list(address, BETWEEN_ADDRESSES, games.MAX_SCREENSHOTS),
  videoUrls: list(video, BETWEEN_ADDRESSES, games.MAX_VIDEOS),
  description: optional(text(games.MAX_DESCRIPTION_LENGTH)),
  aliases: list(line(games.MAX_TITLE_LENGTH), /[|;\n]/, games.MAX_ALIASES),
  barcodes: list(parsed(normaliseBarcode, 'catalogue.rows.barcode'), /[|;\n]|(?<=\d{8}),/, 50),
  credit: list(line(games.MAX_CREDIT_LENGTH), /[|\n]/, games.MAX_CREDITS),
});

export type EntryField = keyof typeof fileEntry.shape;
export const entryFields = Object.keys(fileEntry.shape) as EntryField[];

/** One row of a CSV or one object of a JSON file, read as leniently as it can be without guessing. */
export const entryToRow = fileEntry.transform((entry): ImportRow => {
  const { id, source, platforms, releaseYear, releaseYears, credit, ...content } = entry;
  const yearOn = (platform: (typeof platforms)[number]) =>
    releaseYears?.[platform] ?? releaseYear ?? null;
  return {
    origin: 'file',
    ...content,
    releases: Object.fromEntries(platforms.toSorted().map((one) => [one, yearOn(one)])),
    credits: credit,
    source: id === undefined ? undefined : { name: source ?? FILE_SOURCE, id },
  };
});
