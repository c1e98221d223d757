import type { Reading } from './readings.ts';
import type { Segment } from './segment.ts';

/** A word of the search with all that it may mean in one segment. */
export interface TypedWord {
  position: number;
  optional: boolean;
  readings: Reading[];
}

const WHOLE_NAME_BONUS = 2.5;
const VERBATIM_NAME_BONUS = 6;
const SAME_ORDER_BONUS = 1;
const SAME_START_BONUS = 0.6;
const ALIAS_PENALTY = 0.5;
const UNMATCHED_WORD_PENALTY = 0.3;
const MAX_PENALISED_WORDS = 5;

/**
 * Compares names with one search. It runs for every candidate, so it allocates nothing and leaves
 * its findings in its own fields.
 */
export class NameScorer {
  score = 0;
  /** No word needed a guess. */
  convincing = false;
  /** The search spells out the whole name. */
  whole = false;

  private readonly segment: Segment;
  private readonly words: TypedWord[];
  private readonly foundAt: Int8Array;

  /** Each word takes the best title word that is still free, so the choosiest must come first. */
  constructor(segment: Segment, words: TypedWord[]) {
    this.segment = segment;
    this.words = words;
    this.foundAt = new Int8Array(words.length);
  }

  matches(name: number): boolean {
    const { terms, termStarts, wordCounts, gameOfName, standing } = this.segment;
    const start = termStarts[name]!;
    const termCount = termStarts[name + 1]! - start;
    const wordCount = wordCounts[name]!;
    let used = 0;
    let total = 0;
    let required = 0;
    let covered = 0;
    let convincing = true;
    let complete = true;
    let verbatim = true;

    for (const word of this.words) {
      let best: Reading | undefined;
      let bestAt = -1;
      // Readings are sorted by score, so the first that fits is the best.
      for (let index = 0; !best && index < word.readings.length; index++) {
        const reading = word.readings[index]!;
        const { steps } = reading;
        for (let at = 0; at + steps.length <= termCount; at++) {
          let step = 0;
          for (; step < steps.length && !(used & (1 << (at + step))); step++) {
            const term = terms[start + at + step]!;
            if (term < steps[step]!.from || term >= steps[step]!.to) break;
          }
          if (step < steps.length) continue;
          best = reading;
          bestAt = at;
          break;
        }
      }
      if (!best && !word.optional) return false;
      this.foundAt[word.position] = bestAt < wordCount ? bestAt : -1;
      if (!best) continue;
      used |= ((1 << best.steps.length) - 1) << bestAt;
      covered += best.covers;
      if (word.optional) continue;
      required++;
      total += best.score;
      convincing &&= best.convincing;
      complete &&= best.complete;
      verbatim &&= best.verbatim;
    }

    const game = gameOfName[name]!;
    const unmatched = Math.max(0, wordCount - covered);
    this.convincing = convincing;
    this.whole = complete && unmatched === 0;
    // Initials by themselves fit too many names by chance.
    const onlyInitials = required === 1 && used >> wordCount !== 0;
    const wholeBonus = verbatim ? VERBATIM_NAME_BONUS : WHOLE_NAME_BONUS;
    this.score =
      total / required +
      standing[game]! +
      this.orderBonus() +
      (this.whole && !onlyInitials ? wholeBonus : 0) -
      (gameOfName[name - 1] === game ? ALIAS_PENALTY : 0) -
      Math.min(unmatched, MAX_PENALISED_WORDS) * UNMATCHED_WORD_PENALTY;
    return true;
  }

  private orderBonus() {
    let previous = -1;
    for (const at of this.foundAt) {
      if (at >= 0 && at < previous) return 0;
      previous = Math.max(previous, at);
    }
    return SAME_ORDER_BONUS + (this.foundAt[0] === 0 ? SAME_START_BONUS : 0);
  }
}
