import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { accountKey, openAccount } from '../offline/account';
import { LocalDatabase } from '../offline/local-database';
import { sqlConnection } from './phone-storage';

/**
 * The app's real database, outbox, drainer and client, with no screens. `killAfter(n)` stops the running app dead
 * at its nth next use of the disk, the keychain or the network, as the system would.
 */
export async function simulatedPhone({
  transport,
  server = 'https://attendance.test',
  userId,
  tokens,
  sqlite = new Sqlite(':memory:'),
}) {
  let life;
  const phone = {
    sqlite,
    keychain: { ...tokens, account: accountKey(server, userId) },
    keychainIsLocked: false,
    signOuts: 0,
    status: null,
    account: null,

    killAfter(steps) {
      life.stepsLeft = steps;
    },
    /** Resolves to true when the work ends, or to false when the app is killed first. */
    survives: (work) => Promise.race([work.then(() => true), life.death.then(() => false)]),
    punch(fields, attachments) {
      const payload = { id: randomUUID(), at: new Date().toISOString(), accuracyM: 10, ...fields };
      return phone.account.outbox.add({ op: 'punch', path: '/punches', payload, local: null }, attachments);
    },

    async restart() {
      phone.account?.close();
      if (life) life.stepsLeft = 0;
      if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
      let die;
      const own = (life = { stepsLeft: Infinity, death: new Promise((resolve) => (die = resolve)) });
      const whileAlive =
        (use) =>
        (...values) =>
          own.stepsLeft-- > 0 ? use(...values) : (die(), new Promise(() => undefined));
      const mortal = (parts) =>
        Object.fromEntries(Object.entries(parts).map(([name, use]) => [name, whileAlive(use)]));
      const unlocked = (use) => async (tokens) => {
        if (phone.keychainIsLocked) throw new Error('The keychain is locked');
        return use(tokens);
      };

      const parts = {
        database: await LocalDatabase.open(mortal(sqlConnection(sqlite))),
        vault: mortal({
          read: unlocked(() => phone.keychain),
          write: unlocked((stored) => (phone.keychain = stored)),
        }),
        transport: { filePart: transport.filePart, adapter: whileAlive(transport.adapter) },
      };
      phone.account = await openAccount(parts, {
        server,
        userId,
        onSignedOut: () => phone.signOuts++,
        onStatus: (status) => (phone.status = status),
      });
    },
  };
  await phone.restart();
  return phone;
}
