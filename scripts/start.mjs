import { readdirSync } from 'node:fs';
import { installStep, modifiedAt, ROOT, step } from './steps.mjs';

const SOURCES = ['core', 'server', 'mobile', 'portal'];
const GENERATED = /node_modules|\.expo|\.tsbuildinfo$/;

function newestSource() {
  const files = SOURCES.flatMap((folder) =>
    readdirSync(`${ROOT}/${folder}`, { recursive: true }).map((file) => `${folder}/${file}`),
  );
  return Math.max(...files.filter((file) => !GENERATED.test(file)).map(modifiedAt));
}

if (installStep) step(...installStep);
const isWhole = ['preview', 'portal'].every((part) => modifiedAt(`dist/${part}/index.html`));
// The server is built last.
if (!isWhole || modifiedAt('dist/workforce.js') < newestSource()) step('Building', 'node scripts/build.mjs');

process.argv.splice(2, 0, 'demo');
await import('../dist/workforce.js');
