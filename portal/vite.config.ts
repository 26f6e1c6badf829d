import { defineConfig } from 'vite';

export default defineConfig({
  base: '/portal/',
  build: {
    outDir: '../dist/portal',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1000,
    // Mantine's "use client" lines mean nothing without server components.
    rolldownOptions: { checks: { moduleLevelDirective: false, pluginTimings: false } },
  },
});
