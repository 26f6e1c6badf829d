const { build } = require('esbuild');

/** Screen tests run the real server as plain Node code, outside Jest's phone-like sandbox. */
module.exports = () =>
  build({
    entryPoints: [`${__dirname}/server-entry.ts`],
    outfile: `${__dirname}/../../node_modules/.cache/screen-tests/server.cjs`,
    bundle: true,
    platform: 'node',
    external: [...Object.keys(require('../../package.json').dependencies), 'pg-native'],
    // CommonJS has no import.meta, and the portal finds its files through it.
    define: { 'import.meta.url': JSON.stringify(require('node:url').pathToFileURL(__filename).href) },
    logLevel: 'error',
  });
