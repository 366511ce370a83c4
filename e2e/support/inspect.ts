import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

/** Doubles the theme's type scale, which follows the browser's. Call it before the app loads. */
export async function doubleTextSize(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', {fontSizes: {standard: 32}});
}

/** Runs in the page. Calendar cells are the one exception to the size of targets. */
function layoutFaults() {
  const faults = [];
  const name = node => node.getAttribute('aria-label') ?? node.textContent;
  const scrollsSideways = node =>
    node !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(node).overflowX) ||
      scrollsSideways(node.parentElement));

  for (const node of document.querySelectorAll(
    'body *:not([aria-hidden="true"], [aria-hidden="true"] *)',
  )) {
    const box = node.getBoundingClientRect();
    if (box.width === 0 || box.height === 0) {
      continue;
    }
    const hasText = [...node.childNodes].some(
      child => child.nodeType === 3 && child.data.trim(),
    );
    const outside =
      (box.left < -1 || box.right > innerWidth + 1) &&
      !scrollsSideways(node.parentElement);
    const clipped =
      node.clientWidth > 0 && node.scrollWidth > node.clientWidth + 1;
    if (hasText && !node.matches('textarea') && (outside || clipped)) {
      faults.push(`cut off: ${name(node)}`);
    }
    const tappable = node.matches(
      'input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=link]',
    );
    if (
      tappable &&
      Math.min(box.width, box.height) < 43.5 &&
      !node.closest('[data-testid=calendar]')
    ) {
      faults.push(`under 44 dp: ${name(node)}`);
    }
  }
  return faults;
}

/**
 * Checks the screen that is showing: nothing serious for axe and, at 320 dp,
 * nothing cut off or too small to tap. With SCREENSHOTS set, saves it there.
 */
export async function inspect(page, name) {
  await page.evaluate(() => document.fonts.ready);
  const size = page.viewportSize();
  const save = suffix =>
    process.env.SCREENSHOTS &&
    page.screenshot({path: `${process.env.SCREENSHOTS}/${name}${suffix}.png`});
  const large = await page.evaluate(
    () => getComputedStyle(document.documentElement).fontSize === '32px',
  );
  await save(large ? '-large' : '');

  const {violations} = await new AxeBuilder({page}).analyze();
  const serious = violations.filter(({impact}) =>
    ['serious', 'critical'].includes(impact),
  );
  expect
    .soft(serious.map(({id, nodes}) => `${name}: ${id}: ${nodes[0].html}`))
    .toEqual([]);

  await page.setViewportSize({width: 320, height: size.height});
  await expect
    .configure({soft: true})
    .poll(() => page.evaluate(layoutFaults), {message: name, timeout: 3000})
    .toEqual([]);
  await page.setViewportSize(size);
}
