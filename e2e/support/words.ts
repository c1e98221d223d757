import { expect } from '@playwright/test';

/** Runs in the page. Names each visible text that a reader cannot see whole, and why. */
function findCutOffTexts() {
  const SLACK = 1.5;
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

  /** Words are measured one by one, since the space that ends a line may hang past its edge. */
  const piecesOf = (node, pattern) =>
    Array.from(node.data.matchAll(pattern), ({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return { word, range };
    });

  function clipOf(node, text) {
    let [checkX, checkY] = [true, true];
    for (let parent = node.parentElement; parent; parent = parent.parentElement) {
      const box = parent.getBoundingClientRect();
      const { overflowX, overflowY, display } = getComputedStyle(parent);
      // What is scrolled out of sight can be scrolled back.
      if (scrolls(overflowX)) checkX = false;
      if (scrolls(overflowY)) checkY = false;
      if (display === 'contents' || display === 'inline') continue;
      if (checkX && (text.left < box.left - SLACK || text.right > box.right + SLACK)) {
        if (overflowX !== 'visible') return 'clipped at the side';
        if (parent.matches('body, [role], button, a')) return 'overflows its control';
      }
      // A line's box may be lower than its font, so only a lost half line counts.
      const halfLine = parseFloat(getComputedStyle(node.parentElement).fontSize) / 2;
      const sticksOut = text.top < box.top - halfLine || text.bottom > box.bottom + halfLine;
      if (checkY && overflowY !== 'visible' && sticksOut) return 'clipped above or below';
    }
  }

  function brokenWordOf(node) {
    // An e-mail address has no better place to break.
    if (node.data.includes('@')) return undefined;
    const broken = piecesOf(node, /\p{L}{2,}/gu).find(({ range }) => {
      const lines = [...range.getClientRects()];
      return lines.some(({ top }) => top > lines[0].top + SLACK);
    });
    return broken && `breaks inside “${broken.word}”`;
  }

  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const isShown = node.parentElement.checkVisibility({ visibilityProperty: true });
    if (!isShown || !node.data.trim() || node.parentElement.closest('textarea')) continue;
    const clips = piecesOf(node, /\S+/g).map(({ range }) =>
      clipOf(node, range.getBoundingClientRect()),
    );
    const fault = clips.find(Boolean) ?? brokenWordOf(node);
    if (fault) faults.push(`${node.data}: ${fault}`);
  }
  return faults;
}

/** No word is broken in two, clipped by a box around it, or wider than its control. */
export async function expectWordsWhole(page) {
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(() => page.evaluate(findCutOffTexts), { timeout: 5000 }).toEqual([]);
}
