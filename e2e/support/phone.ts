import { setupI18n } from '@lingui/core';
import { expect } from '@playwright/test';
import { createRequire } from 'node:module';
import { SAMPLE_PASSWORD } from '../../server/src/demo/cast';

const load = createRequire(import.meta.url);

export const catalog = (language) => load(`../../mobile/locales/compiled/${language}.ts`).messages;

export const toServer = (url) => !url.pathname.startsWith('/app/');

/** Drives the app in a page or a frame. Texts are given in English, and looked up in the phone's language. */
export function phoneIn(scope, language = 'en') {
  const messages = catalog(language);
  const i18n = setupI18n({
    locale: language,
    locales: language === 'ar' ? 'ar-EG' : 'en',
    messages: { [language]: messages },
  });
  const t = (text, values) => (typeof text === 'string' && text in messages ? i18n._(text, values) : text);
  // Tab screens that are not in front stay in the page.
  const shown = (locator) =>
    locator.and(scope.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  const role = (kind, name) => shown(scope.getByRole(kind, { name: t(name), exact: true }));

  const phone = {
    t,
    role,
    text: (text, values) => shown(scope.getByText(t(text, values), { exact: true })),
    field: (label) => shown(scope.getByLabel(t(label), { exact: true })),
    button: (name) => role('button', name),
    /** The last match, which is the one in an open sheet. */
    tap: (name) => role('button', name).last().click(),
    tab: (name) => role('tab', name).last().click(),
    /** A Dashboard tile, whose name may end in a count. */
    async tile(name) {
      await phone.tab('Home');
      await role('button', new RegExp(`^${t(name)}(( ·|،) .+)?$`))
        .last()
        .click();
    },
    async signIn(username, password = SAMPLE_PASSWORD) {
      await expect(phone.button('Continue').or(phone.button('Sign in'))).toBeVisible();
      if (await phone.button('Continue').isVisible()) await phone.tap('Continue');
      await phone.field('Username or e-mail').fill(username);
      await phone.field('Password').fill(password);
      await phone.tap('Sign in');
      await expect(role('tab', 'Home')).toBeVisible();
    },
    async signOut() {
      await phone.tab('Profile');
      await phone.tap('Sign out');
      await role('dialog', 'Sign out?')
        .getByRole('button', { name: t('Sign out') })
        .click();
    },
  };
  return phone;
}
