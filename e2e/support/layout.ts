import { expect } from '@playwright/test';

/** Runs in the page. Looks at the open sheet if there is one, else at the screen in front. */
function findFaults(minTarget) {
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const faults = [];
  const controls = shown('a, button, input, textarea, [role=radio], [role=switch], [role=tab]');
  const texts = shown('[dir=auto]:not(input, textarea)');
  for (const element of [...controls, ...texts]) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > innerWidth + 1;
    if (isOutside && !scrollsSideways(element)) faults.push(`outside: ${nameOf(element)}`);
  }
  for (const text of texts) {
    // Letters may reach a little past their line.
    const isCut =
      text.scrollWidth > text.clientWidth + 2 || text.scrollHeight > text.clientHeight + 8;
    if (isCut) faults.push(`cut off: ${nameOf(text)}`);
  }
  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < minTarget) faults.push(`small: ${nameOf(control)}`);
  }
  return faults;
}

/** No text is cut short, nothing reaches past the window's sides, and no control is too small. */
export const expectNothingCutOff = (page, { minTarget = 44 } = {}) =>
  expect.poll(() => page.evaluate(findFaults, minTarget)).toEqual([]);
