import { onTestFinished } from 'vitest';
import { createTestServer } from './test-server';

/** A test server that closes with the test. */
export async function startServer(options) {
  const server = await createTestServer(options);
  onTestFinished(server.close);
  return server;
}
