/** The start of some refused input, made fit to be stored and to be printed in a terminal. */
export const quotable = (text: string, maxLength = 60) =>
  text
    .slice(0, maxLength)
    .toWellFormed()
    .replace(/\p{Cc}/gu, ' ');
