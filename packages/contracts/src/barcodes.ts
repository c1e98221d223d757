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
