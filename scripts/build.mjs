// Builds into dist/. Name parts to build only those: `npm run build -- server preview`.
import { readFileSync } from 'node:fs';
import { build } from 'esbuild';
import { ROOT, step } from './steps.mjs';

const parts = {
  preview() {
    step('Compiling the translations', 'npm run --silent locales', 'mobile');
    step(
      'Building the browser preview',
      'expo export --platform web --output-dir ../dist/preview',
      'mobile',
      { PREVIEW_BASE_URL: '/app' },
    );
  },
  portal() {
    step('Compiling the portal’s translations', 'npm run --silent locales', 'portal');
    step('Building the portal', 'vite build --logLevel warn', 'portal');
  },
  async server() {
    console.log('\n▸ Building the server');
    const { dependencies } = JSON.parse(readFileSync(`${ROOT}/package.json`, 'utf8'));
    await build({
      absWorkingDir: ROOT,
      entryPoints: ['server/src/cli/main.ts'],
      outfile: 'dist/workforce.js',
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      // Node keeps the source in memory. Names stay, for stack traces.
      minifyWhitespace: true,
      lineLimit: 200,
      loader: { '.html': 'text' },
      // Only packages with native code are installed beside the bundle.
      external: [...Object.keys(dependencies), 'pg-native'],
      banner: {
        js: "#!/usr/bin/env node\nconst require = process.getBuiltinModule('module').createRequire(import.meta.url);",
      },
    });
  },
};

const asked = process.argv.slice(2);
for (const [name, buildPart] of Object.entries(parts)) {
  if (asked.length === 0 || asked.includes(name)) await buildPart();
}
