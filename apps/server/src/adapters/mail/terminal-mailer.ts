import type { Mailer } from './mailer.ts';

// A terminal would obey control characters in a user's text.
const printable = (text: string) => text.replace(/[^\P{Cc}\n]/gu, ' ');

export const createTerminalMailer = (print: (text: string) => void): Mailer => ({
  send({ to, subject, text }) {
    print(printable(`\n── Mail to ${to} ──\nSubject: ${subject}\n\n${text}`));
    return Promise.resolve({ outcome: 'accepted' });
  },
});
