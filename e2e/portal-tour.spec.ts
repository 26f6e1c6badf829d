import { expect, test } from './support/fixtures';
import { DESKTOP, openPortal } from './support/portal';
import { inspect, isThorough, savePicture } from './support/tour';

const LOOKS = [
  { locale: 'en', viewport: DESKTOP },
  { locale: 'ar', viewport: { width: 390, height: 844 } },
  { locale: 'ar', viewport: DESKTOP },
  { locale: 'en', viewport: { width: 390, height: 844 } },
];
const OPENED_IN_TOUR = ['#timesheets', '#people', '#templates', '#selfies'];

for (const { locale, viewport } of isThorough ? LOOKS : LOOKS.slice(0, 2)) {
  test.describe(`${locale} at ${viewport.width} px`, () => {
    test.use({ locale, viewport, reducedMotion: 'reduce' });
    test('tour: the portal', async ({ page, demo }) => {
      test.slow();
      const portal = await openPortal(page, demo.origin);
      async function look(name) {
        await expect(page.locator('.mantine-Loader-root, .mantine-Skeleton-root')).toHaveCount(0);
        await savePicture(page, `portal-${name}.${locale}-${viewport.width}`);
        await inspect(page, name);
      }

      await expect(page.getByRole('table')).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('dir', locale === 'ar' ? 'rtl' : 'ltr');
      for (const hash of await page.locator('nav a').evaluateAll((links) => links.map((link) => link.hash))) {
        await page.goto(`${demo.origin}/portal${hash}`);
        await expect(page.locator(`[href="${hash}"][aria-current]`)).toBeAttached();
        await look(hash.slice(1));
        await expect(page.getByRole('alert')).toHaveCount(0);
        if (!OPENED_IN_TOUR.includes(hash)) continue;
        await page.getByRole('row').getByRole('button').last().click();
        await look(`${hash.slice(1)}-open`);
      }
      expect(portal.blocked).toEqual([]);
    });
  });
}
