import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

async function seriousViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'], iframes: false, preload: false })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Controls that are too small for a thumb, or that run off the side of the screen. */
function misfitControls() {
  const roles = 'button tab link radio checkbox switch slider'.split(' ');
  const controls = document.querySelectorAll(
    `input, textarea, ${roles.map((role) => `[role=${role}]`).join()}`,
  );
  const scrollsSideways = (element: Element | null): boolean =>
    !!element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  return [...controls].flatMap((control) => {
    if (!control.checkVisibility()) return [];
    const { width, height, left, right } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (Math.min(width, height) < 43.5)
      return [`"${name}" is only ${Math.round(width)} × ${Math.round(height)}`];
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(control)
      ? [`"${name}" runs off the screen`]
      : [];
  });
}

/** Checks what is on screen for serious accessibility faults and for controls that do not fit. */
export async function expectUsable(page: Page) {
  expect(
    [...(await seriousViolations(page)), ...(await page.evaluate(misfitControls))],
    page.url(),
  ).toEqual([]);
}
