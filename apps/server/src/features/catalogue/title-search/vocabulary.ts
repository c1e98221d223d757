/** The words from `from` up to but not including `to`, by their place in the vocabulary. */
export interface Span {
  from: number;
  to: number;
}

/** Every word of every title, sorted, so that all words with one beginning form a span. */
export type Vocabulary = readonly string[];

export const isEmpty = (span: Span) => span.from === span.to;

function firstNotBefore(words: Vocabulary, text: string, { from, to }: Span) {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if ((words[middle] ?? '') < text) from = middle + 1;
    else to = middle;
  }
  return from;
}

export function startingWith(
  words: Vocabulary,
  prefix: string,
  within: Span = { from: 0, to: words.length },
): Span {
  const from = firstNotBefore(words, prefix, within);
  if (!words[from]?.startsWith(prefix)) return { from, to: from };
  return { from, to: firstNotBefore(words, `${prefix}\uffff`, { from, to: within.to }) };
}

/** The span of this word alone, if any title has it. */
export function exactly(words: Vocabulary, word: string): Span | undefined {
  const from = firstNotBefore(words, word, { from: 0, to: words.length });
  return words[from] === word ? { from, to: from + 1 } : undefined;
}

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** The spellings one slip away from `typed` that begin a word, each with the words it begins. */
export function oneTypoAway(words: Vocabulary, typed: string): Map<string, Span> {
  const found = new Map<string, Span>();
  let within: Span = { from: 0, to: words.length };
  for (let at = 0; at <= typed.length; at++) {
    const head = typed.slice(0, at);
    within = startingWith(words, head, within);
    if (isEmpty(within)) break;
    const rest = typed.slice(at + 1);
    const tails = [
      rest,
      rest.charAt(0) + typed.charAt(at) + rest.slice(1),
      ...LETTERS.map((letter) => letter + rest),
      ...LETTERS.map((letter) => letter + typed.slice(at)),
    ];
    for (const tail of tails) {
      const span = startingWith(words, head + tail, within);
      if (!isEmpty(span)) found.set(head + tail, span);
    }
  }
  found.delete(typed);
  return found;
}
