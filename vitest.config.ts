import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } },
  test: {
    // Screen tests end in .tsx, and run under Jest's iOS and Android presets.
    include: ['{core,server,mobile,portal}/**/*.test.ts'],
    testTimeout: 60_000,
  },
});
