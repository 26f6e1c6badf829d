import { Drafts } from './drafts';
import { Drainer, type DrainStatus } from './drainer';
import type { Transport } from './http';
import type { LocalDatabase } from './local-database';
import { Outbox } from './outbox';
import { PhotoStore } from './photos';
import { ServerClient, type TokenVault } from './server-client';
import { Settings } from './settings';
import { StoredReads } from './stored-reads';

/** Everything that one user of one server keeps on this phone, and their line to that server. */
export interface Account {
  key: string;
  client: ServerClient;
  outbox: Outbox;
  drainer: Drainer;
  reads: StoredReads;
  photos: PhotoStore;
  drafts: Drafts;
  settings: Settings;
  close: () => void;
}

export interface Phone {
  database: LocalDatabase;
  vault: TokenVault;
  transport: Transport;
}

interface AccountOptions {
  server: string;
  userId: string;
  onSignedOut: () => void;
  onStatus: (status: DrainStatus) => void;
}

export const accountKey = (server: string, userId: string): string => `${server} ${userId}`;

export async function openAccount(
  { database, vault, transport }: Phone,
  { server, userId, onSignedOut, onStatus }: AccountOptions,
): Promise<Account> {
  const key = accountKey(server, userId);
  const client = new ServerClient({ server, account: key, transport, vault, onSignedOut });
  const outbox = await Outbox.open(database, key);
  const photos = new PhotoStore(database, key);
  const drainer = new Drainer({ outbox, photos, client, onStatus });
  return {
    key,
    client,
    outbox,
    drainer,
    photos,
    reads: new StoredReads(database, key, client, outbox),
    drafts: new Drafts(database, key),
    settings: new Settings(database, key),
    close() {
      drainer.stop();
      client.close();
    },
  };
}
