import { randomInt } from 'node:crypto';

export const CODE_MINUTES = 15;
export const CODE_ATTEMPTS = 5;

export const randomCode = (digits: number) => String(randomInt(10 ** digits)).padStart(digits, '0');
