import * as z from 'zod';
import { endpoint } from './endpoint.ts';
import { pageOf, pageQuery } from './fields.ts';
import { gameId, gameListing, gameSummary } from './games.ts';
import { platformId } from './platforms.ts';

/**
 * The one spelling of a box's EAN or UPC, or null if it is none. Scanners report the same American
 * box with 12 digits on Android and 13 on iOS, and spreadsheets drop leading zeros.
 */
export function normaliseBarcode(typed: string): string | null {
  const digits = typed.replace(/[\s-]/g, '');
  if (!/^(\d{8}|\d{11,13}|0\d{13})$/.test(digits) || Number(digits) === 0) return null;
  const code = digits.padStart(14, '0').slice(1);
  const sum = [...code].reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 3 : 1), 0);
  return sum % 10 === 0 ? code : null;
}

const barcodeParams = z.object({
  barcode: z
    .string()
    .max(30)
    .overwrite((typed) => normaliseBarcode(typed) ?? '')
    .min(1, 'shelf.barcodes.errors.invalid'),
});

const release = z.object({ gameId, platformId });

export const lookUpBarcode = endpoint({
  method: 'GET',
  path: '/barcodes/:barcode',
  access: 'public',
  summary: 'The game that a barcode stands for, if it is known or the caller has named it',
  params: barcodeParams,
  response: z.object({
    match: z.object({ game: gameListing, platformId: platformId.nullable() }).nullable(),
  }),
});

export const nameBarcode = endpoint({
  method: 'PUT',
  path: '/barcodes/:barcode',
  access: 'member',
  summary: 'Say which game a barcode is on. An unknown one is learnt once two members agree',
  params: barcodeParams,
  body: release,
  response: z.object({ learnt: z.boolean() }),
});

const namedGame = z.object({ game: gameSummary, platformId });

const barcodeQuestion = z.object({
  barcode: z.string(),
  current: gameSummary.nullable().describe('The game that it picks now, which members dispute'),
  suggestions: z.array(namedGame.extend({ members: z.int() })),
});
export type BarcodeQuestion = z.infer<typeof barcodeQuestion>;

export const listBarcodeQuestions = endpoint({
  method: 'GET',
  path: '/moderation/barcodes',
  access: 'moderator',
  summary: 'Barcodes that members have named and that are unconfirmed or disputed',
  query: pageQuery,
  response: pageOf(barcodeQuestion),
});

export const confirmBarcode = endpoint({
  method: 'PUT',
  path: '/moderation/barcodes/:barcode',
  access: 'moderator',
  summary: 'Settle which game a barcode stands for',
  params: barcodeParams,
  body: release,
});

export const dismissBarcode = endpoint({
  method: 'DELETE',
  path: '/moderation/barcodes/:barcode',
  access: 'moderator',
  summary: 'Drop what members have suggested for a barcode',
  params: barcodeParams,
});
