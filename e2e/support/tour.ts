import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { checkWithKeyboard } from './keyboard';
import { examine } from './screen-faults';

const PICTURES = fileURLToPath(new URL('../output/screens/', import.meta.url));
const QUIET_MS = 200;

export const isThorough = !!process.env.ALL_SIZES;

const ALL_LOOKS = [
  { locale: 'ar', width: 360, textScale: 1 },
  { locale: 'en', width: 390, textScale: 1 },
  { locale: 'en', width: 360, textScale: 1 },
  { locale: 'ar', width: 390, textScale: 1 },
  { locale: 'en', width: 360, textScale: 2 },
  { locale: 'ar', width: 360, textScale: 2 },
];

export const savePicture = (page, name) =>
  page.screenshot({ path: `${PICTURES}${name}.png`, animations: 'disabled' });

/** Fails on sideways overflow or a serious accessibility fault. */
export async function inspect(page, name) {
  const { width } = page.viewportSize();
  expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(width);
  // Legacy mode spares a second page for each run, and differs only where there are frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
      name,
    )
    .toEqual([]);
}

/** Resolves once the page has stopped changing. */
function settle(page) {
  return page.evaluate(async (quietMs) => {
    let changedAt = performance.now();
    const observer = new MutationObserver(() => (changedAt = performance.now()));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    const frame = () => new Promise(requestAnimationFrame);
    // Two frames, so that one slow frame in an animation does not pass for its end.
    while (performance.now() - changedAt < quietMs) await frame().then(frame);
    observer.disconnect();
  }, QUIET_MS);
}

async function look(page, locale, name) {
  const save = (suffix) => settle(page).then(() => savePicture(page, `${name}${suffix}`));
  await save('');
  await inspect(page, name);
  const { faults, hiddenHeight } = await examine(page, locale);
  expect.soft(faults, name).toEqual([]);
  if (!isThorough) return;

  await checkWithKeyboard(page, name, () => save('.keyboard'));
  const { width, height } = page.viewportSize();
  if (hiddenHeight > 0) {
    await page.setViewportSize({ width, height: height + Math.min(hiddenHeight, 2 * height) });
    await save('.whole');
    await page.setViewportSize({ width, height });
  }
  await settle(page);
}

/**
 * Walks through screens, and checks and pictures the page at each `look(name)`. Arabic at 360 px is the tightest
 * fit, and the other tests run in English.
 * `ALL_SIZES=1` does both languages at both widths and with 200% text, and tries each form with a keyboard open.
 */
export function tour(title, walk) {
  for (const { locale, width, textScale } of isThorough ? ALL_LOOKS : ALL_LOOKS.slice(0, 1)) {
    const size = `${locale}-${textScale === 1 ? width : 'large'}`;
    test.describe(size, () => {
      test.use({ locale, textScale, viewport: { width, height: width === 360 ? 740 : 844 } });
      test(`tour: ${title}`, async ({ page, phone, demo, context }) => {
        test.slow();
        await walk({ page, phone, demo, context, look: (name) => look(page, locale, `${name}.${size}`) });
      });
    });
  }
}

/** A tour of rarer states, which only `ALL_SIZES=1` takes. */
export const sideTour = (title, walk) => isThorough && tour(title, walk);
