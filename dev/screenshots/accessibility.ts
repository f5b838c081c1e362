import type { Page } from '@playwright/test';
import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

const DISABLED_RULES = [
  // It asks for a tabindex on the browser's scrolling element, which a native scroll view replaces.
  'scrollable-region-focusable',
  // Some labels differ from the visible text on purpose: a day cell's spells out its date and hours,
  // a row's omits its monogram, and a button's "Needs a connection" is its hint.
  'label-content-name-mismatch',
];

/** One line per element that breaks a serious rule of axe-core. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const rules = Object.fromEntries(DISABLED_RULES.map((id) => [id, { enabled: false }]));
  const options = JSON.stringify({ rules, resultTypes: ['violations'] });
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${options}).then((results) => results.violations)`,
  );
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/**
 * Imitates the phone's text size setting, which browsers do not apply to React Native text.
 * It ignores `maxFontSizeMultiplier`, so headers and day cells come out larger than on a phone.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const elements = document.querySelectorAll<HTMLElement>(
      '[dir=auto]:not([aria-hidden], [aria-hidden] *), input, textarea',
    );
    const sizes = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
