import type { Refusal, SignInReply } from '@workforce/core/api';
import type { AppConfig, Language } from '@workforce/core/organisation';
import { getLocales } from 'expo-localization';
import { loadFonts } from '@/constants/fonts';
import { reloadApp, requestDirection } from '@/device/direction';
import { createQueries } from '@/hooks/api/read-cache';
import { activateLanguage } from '@/locales/language';
import { type Account, accountKey, openAccount, type Phone } from '@/offline/account';
import { call, type Failure, problemOf } from '@/offline/http';
import { Settings, THIS_PHONE } from '@/offline/settings';
import { createPhoneStore } from '@/store';
import { settingsOpened } from '@/store/slices/settings';
import { signInChanged, type SignInState } from '@/store/slices/sign-in';
import { initialSyncState, syncChanged, type SyncState } from '@/store/slices/sync';

interface Saved extends Partial<Omit<SignInState, 'locked'>> {
  /** The direction that the app last reloaded itself for, so that it can never reload in a loop. */
  reloadedFor?: Language;
  /** A language switch brings the user back to where they made it. */
  reopenOnProfile?: boolean;
}

export const LAST_PULSE = 'lastPulse';
const SAVED = 'app';

export const phoneLanguage = (): Language => (getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en');

/** Owns the server address, the language and who is signed in. Each change is stored before it is shown. */
export class AppController {
  readonly store = createPhoneStore();
  account: Account | null = null;
  /** Each account gets its own, so that a late answer cannot reach the next. */
  queries = createQueries();
  private saved: Saved = {};
  private isReloading = false;
  private readonly settings: Settings;

  constructor(readonly phone: Phone) {
    this.settings = new Settings(phone.database, THIS_PHONE);
  }

  get reopensOnProfile(): boolean {
    return this.saved.reopenOnProfile === true;
  }

  noteReopened(): void {
    if (this.reopensOnProfile && !this.isReloading) void this.persist({ reopenOnProfile: false });
  }

  /** Needs no network. */
  async restore(): Promise<void> {
    const saved = await this.settings.get<Saved>(SAVED);
    // The iOS keychain outlives an uninstall; this database does not.
    if (!saved) await this.phone.vault.clear().catch(() => undefined);
    this.saved = saved ?? {};
    const language = this.saved.language ?? phoneLanguage();
    const { last, status } = this.saved;
    await Promise.all([this.applyLanguage(language), last && status === 'signed_in' && this.open(last)]);
    this.store.dispatch(
      signInChanged({
        ...this.saved,
        language,
        locked: status === 'signed_in' && !!this.saved.lockOnOpening,
      }),
    );
  }

  async chooseServer(server: string): Promise<Failure | null> {
    const reply = await call<{ status?: string }>(this.phone.transport, server, { url: '/health' });
    if (reply.outcome === 'failed') return reply.failure;
    if (reply.outcome === 'refused' || reply.body.status !== 'ok') return 'not_our_server';
    await this.save({ server });
    return null;
  }

  async forgetServer(): Promise<void> {
    await this.signOut({ server: null });
  }

  async signIn(
    server: string,
    credentials: { username: string; password: string },
  ): Promise<Failure | Refusal | null> {
    const { transport, vault } = this.phone;
    const login = await call<SignInReply>(transport, server, {
      method: 'POST',
      url: '/auth/login',
      data: credentials,
    });
    if (login.outcome !== 'ok') return problemOf(login);
    const { accessToken, refreshToken, user } = login.body;
    const headers = { Authorization: `Bearer ${accessToken}` };
    const config = await call<AppConfig>(transport, server, { url: '/config', headers });
    if (config.outcome !== 'ok') return problemOf(config);

    await vault.write({ accessToken, refreshToken, account: accountKey(server, user.id) });
    const last = { server, config: config.body };
    await this.open(last);
    this.store.dispatch(signInChanged({ locked: false }));
    await this.save({ last, status: 'signed_in', lockOnOpening: false, reopenOnProfile: false });
    // English is every account's default, so only Arabic says something that the phone's language does not.
    if (!this.saved.language && user.language === 'ar') await this.switchLanguage('ar');
    return null;
  }

  /** The outbox and drafts stay, and are sent when the same person signs in to the same server again. */
  async signOut(changes: Saved = {}): Promise<void> {
    const { account, phone } = this;
    const { last } = this.saved;
    account?.close();
    await this.persist({ status: 'signed_out', ...changes });
    // Cleared before Sign-in shows, or a slow phone could wipe the next person's tokens.
    const tokens = account && (await phone.vault.read().catch(() => null));
    if (account) await phone.vault.clear().catch(() => undefined);
    this.store.dispatch(signInChanged({ status: 'signed_out', ...changes }));
    if (!account || !last) return;
    this.account = null;
    await account.reads.erase();
    const data = tokens && { refreshToken: tokens.refreshToken };
    if (data) void call(phone.transport, last.server, { method: 'POST', url: '/auth/logout', data });
  }

  async keepConfig(account: Account, config: AppConfig): Promise<void> {
    const { last } = this.saved;
    if (account !== this.account || !last || JSON.stringify(config) === JSON.stringify(last.config)) return;
    await this.save({ last: { ...last, config } });
  }

  async switchLanguage(language: Language, { reopenOnProfile = false } = {}): Promise<void> {
    await this.persist({ language, reopenOnProfile, reloadedFor: undefined });
    await this.applyLanguage(language);
    this.store.dispatch(signInChanged({ language }));
  }

  async save(changes: Saved): Promise<void> {
    await this.persist(changes);
    this.store.dispatch(signInChanged(changes));
  }

  private async persist(changes: Saved): Promise<void> {
    this.saved = { ...this.saved, ...changes };
    await this.settings.set(SAVED, this.saved);
  }

  private async applyLanguage(language: Language): Promise<void> {
    await loadFonts(language);
    activateLanguage(language);
    if (!requestDirection(language) || this.saved.reloadedFor === language) return;
    await this.persist({ reloadedFor: language });
    this.isReloading = true;
    // Android leaves the old connection open, so a transaction cut off by the reload would keep its lock.
    // If the reload fails, the direction changes at the next start.
    await this.phone.database.inLine(reloadApp).catch(() => undefined);
  }

  private async open({ server, config }: NonNullable<SignInState['last']>): Promise<void> {
    const account = await openAccount(this.phone, {
      server,
      userId: config.user.id,
      onSignedOut: () => void this.signOut({ status: 'forced_out' }),
      onStatus: (status) => this.store.dispatch(syncChanged({ ...status, items: account.outbox.items })),
    });
    const settings = await account.settings.all();
    const lastPulse = settings[LAST_PULSE] as Pick<SyncState, 'counts' | 'lastServerTime'> | undefined;
    this.account = account;
    this.queries = createQueries();
    this.store.dispatch(settingsOpened(settings));
    this.store.dispatch(syncChanged({ ...initialSyncState, ...lastPulse, items: account.outbox.items }));
  }
}
