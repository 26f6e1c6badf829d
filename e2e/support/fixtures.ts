import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { addDays } from '@workforce/core/dates';
import { dateInZone } from '@workforce/core/zone';
import { SITES } from '../../server/src/demo/cast';
import { apiAs, startCommand } from './command';
import { enlargeText } from './large-text';
import { phoneIn } from './phone';

export { expect };

export const AT_SITE = {
  latitude: SITES.northGate.lat + 0.0003,
  longitude: SITES.northGate.lng,
  accuracy: 8,
};
export const TWO_KM_AWAY = { ...AT_SITE, latitude: SITES.northGate.lat + 0.018 };

/** A date in the sample organisation's zone. */
export const today = (offset = 0) => addDays(dateInZone(Date.now(), 'Asia/Riyadh'), offset);

export const test = base.extend({
  geolocation: AT_SITE,
  permissions: [['geolocation'], { scope: 'test' }],
  textScale: [1, { option: true }],

  folder: async ({}, provide) => {
    const folder = mkdtempSync(join(tmpdir(), 'workforce-'));
    await provide(folder);
    rmSync(folder, { recursive: true });
  },

  /** A fresh `workforce demo` for each test. */
  demo: async ({ folder }, provide) => {
    const server = await startCommand(['demo', '--data', folder, '--port', '0']);
    await provide({ ...server, as: (username) => apiAs(server.origin, username) });
    await server.stop();
  },

  /** Fails any test in which the page crashes or calls another host. */
  page: async ({ page }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost') faults.push(request.url());
    });
    await provide(page);
    expect(faults).toEqual([]);
  },

  /** The app, freshly installed. The unlock's stand-in passes, unless `phone.unlocks` is set to false. */
  phone: async ({ page, demo, locale, textScale }, provide) => {
    const phone = { ...phoneIn(page, locale.startsWith('ar') ? 'ar' : 'en'), unlocks: true };
    page.on('dialog', (dialog) => (phone.unlocks ? dialog.accept() : dialog.dismiss()));
    if (textScale !== 1) await enlargeText(page, textScale);
    await page.goto(`${demo.origin}/app/`);
    await provide(phone);
  },
});
