export { default as Sqlite } from 'better-sqlite3';
export { insertEntries } from '../../server/src/schedule/entries';
export * from '../../server/src/testing/test-server';
