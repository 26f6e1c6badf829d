import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';

const PICTURES = fileURLToPath(new URL('../output/screens/', import.meta.url));
const SETTLE_MS = 600;

const ALL_LOOKS = [
  { locale: 'en', width: 390 },
  { locale: 'ar', width: 360 },
  { locale: 'en', width: 360 },
  { locale: 'ar', width: 390 },
];

/**
 * Walks through screens in English and Arabic. Each `look(name)` saves a picture, and fails on sideways overflow
 * or a serious accessibility fault. `ALL_SIZES=1` does both languages at both widths.
 */
export function tour(title, walk) {
  for (const { locale, width } of process.env.ALL_SIZES ? ALL_LOOKS : ALL_LOOKS.slice(0, 2)) {
    test.describe(`${locale} at ${width} px`, () => {
      test.use({ locale, viewport: { width, height: width === 360 ? 740 : 844 } });
      test(`tour: ${title}`, async ({ page, phone, demo, context }) => {
        test.slow();
        async function look(name) {
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path: `${PICTURES}${name}.${locale}-${width}.png` });
          expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(width);
          const { violations } = await new AxeBuilder({ page })
            .options({ resultTypes: ['violations'] })
            .analyze();
          const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
          expect
            .soft(
              serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
              name,
            )
            .toEqual([]);
        }
        await walk({ page, phone, demo, context, look });
      });
    });
  }
}
