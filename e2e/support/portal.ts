import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../server/src/demo/cast';

export const DESKTOP = { width: 1280, height: 860 };

/** Opens the portal and signs in. `blocked` collects whatever its content policy stops. */
export async function openPortal(page, origin, { username = 'admin', password = SAMPLE_PASSWORD } = {}) {
  const blocked = [];
  page.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && blocked.push(message.text()),
  );
  const reply = await page.goto(`${origin}/portal`);
  await page.locator('[autocomplete=username]').fill(username);
  await page.locator('[autocomplete=current-password]').fill(password);
  await page.keyboard.press('Enter');

  const panel = page.getByRole('dialog');
  const press = (name) =>
    page
      .getByRole('button', { name, exact: typeof name === 'string' })
      .last()
      .click();
  const field = (label) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input, select, textarea')).last();
  return {
    blocked,
    policy: reply.headers()['content-security-policy'],
    panel,
    press,
    field,
    go: (name) => page.getByRole('navigation').getByRole('link', { name, exact: true }).click(),
    row: (text) => page.getByRole('row').filter({ hasText: text }),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    async pick(label, typed) {
      await field(label).fill(typed);
      await page.getByRole('option', { name: typed }).last().click();
    },
    async save(action = 'Save') {
      await press(action);
      await expect(panel).toBeHidden();
    },
    async download(name) {
      const [file] = await Promise.all([page.waitForEvent('download'), press(name)]);
      return readFileSync(await file.path(), 'utf8');
    },
  };
}
