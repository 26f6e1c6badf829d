import { installIfNeeded, step } from './steps.mjs';

installIfNeeded();
step('Building', 'node scripts/build.mjs');
step('Lint and format', 'npm run --silent lint');
step('Types', 'npm run --silent types');
step('Rules, server and outbox', 'vitest run');
step('Screens, under the iOS and Android presets', 'jest', 'mobile');
step('Browser', 'playwright test -c e2e');
