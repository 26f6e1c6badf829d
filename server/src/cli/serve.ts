import { readFileSync } from 'node:fs';
import { type Command, Option } from 'commander';
import { buildApp } from '../app';
import { type Certificate, selfSignedCertificate } from './certificate';
import { type DataOptions, holdings, openOrganisation } from './data-folder';
import { DEFAULT_PORT, listen, LOGGER, parsePort } from './listen';

interface ServeOptions extends DataOptions {
  port: number;
  host?: string;
  cert?: string;
  key?: string;
  behindProxy?: boolean;
}

async function certificateFor({ data, cert, key }: ServeOptions): Promise<Certificate> {
  if (cert && key) return { cert: readFileSync(cert, 'utf8'), key: readFileSync(key, 'utf8') };
  if (cert || key) throw new Error('Give --cert and --key together.');
  console.log(
    'Using a self-signed certificate. Phones will not trust it: give --cert and --key, or use a TLS proxy.',
  );
  return selfSignedCertificate(data);
}

async function runServe(options: ServeOptions): Promise<void> {
  const { data, port, behindProxy } = options;
  const database = await openOrganisation(data);
  if ((await holdings(database)) === 'sample') {
    throw new Error(
      `${data} holds the sample, whose passwords are published. Use "workforce init" on a new folder.`,
    );
  }
  const transport = behindProxy
    ? { trustProxy: (_: string, hop: number) => hop === 0 }
    : { https: await certificateFor(options) };
  const app = await buildApp({ database, logger: LOGGER, ...transport });
  // Plain HTTP stays on this machine unless the operator says otherwise.
  const host = options.host ?? (behindProxy ? '127.0.0.1' : '0.0.0.0');
  const openPort = await listen(app, database, { host, port });
  console.log(`Listening on ${behindProxy ? 'http' : 'https'}://${host}:${openPort}`);
}

export function serveCommand(program: Command): void {
  program
    .command('serve')
    .description('serve an organisation over HTTPS')
    .requiredOption('--data <folder>', 'where the data is kept')
    .option('--port <number>', 'the port to listen on', parsePort, DEFAULT_PORT)
    .option('--host <address>', 'the address to listen on (default: all, or loopback behind a proxy)')
    .option('--cert <file>', 'the certificate chain, as PEM')
    .option('--key <file>', 'its private key, as PEM')
    .addOption(
      new Option(
        '--behind-proxy',
        'serve plain HTTP to one TLS proxy, and trust its X-Forwarded-For',
      ).conflicts(['cert', 'key']),
    )
    .action(runServe);
}
