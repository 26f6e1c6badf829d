import { i18n } from '@lingui/core';
import { loadFonts } from '@/constants/fonts';
import { transport } from '@/device/network';
import { vault } from '@/device/vault';
import { restoreReads } from '@/hooks/api/read-cache';
import { AppController, phoneLanguage } from '@/hooks/auth/app-controller';
import { keptPaths } from '@/hooks/use-features';
import { activateLanguage } from '@/locales/language';
import { type LocalDatabase, NewerDatabaseError } from '@/offline/local-database';
import { features } from './features';

export type Start = { controller: AppController } | { failure: 'newer_data' | 'storage' };

/** Without them the Dashboard would first say "Clocked out" to someone who is in. */
async function restoreFirstReads({ account, queries, store }: AppController): Promise<void> {
  const { last } = store.getState().signIn;
  const shown = features.filter(({ isReadAtStart }) => isReadAtStart);
  if (account && last) await restoreReads(queries, account, keptPaths(shown, last.config));
}

/** Everything that the first screen needs. None of it needs the network. */
export async function start(storage: Promise<LocalDatabase>): Promise<Start> {
  // The stored language is not known yet, but it is nearly always the phone's.
  const fonts = loadFonts(phoneLanguage());
  try {
    const controller = new AppController({ vault, transport, database: await storage });
    await controller.restore();
    await restoreFirstReads(controller);
    return { controller };
  } catch (error) {
    if (!i18n.locale) activateLanguage(phoneLanguage());
    await fonts;
    return { failure: error instanceof NewerDatabaseError ? 'newer_data' : 'storage' };
  }
}
