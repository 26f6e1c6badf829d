import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';

const PICTURES = fileURLToPath(new URL('../output/screens/', import.meta.url));
const SETTLE_MS = 600;

const ALL_LOOKS = [
  { locale: 'ar', width: 360 },
  { locale: 'en', width: 390 },
  { locale: 'en', width: 360 },
  { locale: 'ar', width: 390 },
];

/** Saves a picture of the page, and fails on sideways overflow or a serious accessibility fault. */
export async function inspect(page, name, locale) {
  const { width } = page.viewportSize();
  await page.screenshot({ path: `${PICTURES}${name}.${locale}-${width}.png`, animations: 'disabled' });
  expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(width);
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
      name,
    )
    .toEqual([]);
}

/**
 * Walks through screens, and inspects the page at each `look(name)`. Arabic at 360 px is the tightest fit, and
 * the other tests run in English.
 * `ALL_SIZES=1` does both languages at both widths.
 */
export function tour(title, walk) {
  for (const { locale, width } of process.env.ALL_SIZES ? ALL_LOOKS : ALL_LOOKS.slice(0, 1)) {
    test.describe(`${locale} at ${width} px`, () => {
      test.use({ locale, viewport: { width, height: width === 360 ? 740 : 844 } });
      test(`tour: ${title}`, async ({ page, phone, demo, context }) => {
        test.slow();
        async function look(name) {
          await page.waitForTimeout(SETTLE_MS);
          await inspect(page, name, locale);
        }
        await walk({ page, phone, demo, context, look });
      });
    });
  }
}
