const { execFileSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const PORT = 4173;

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

// PREVIEW_URL runs the tests against a preview that is already being served.
module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'captureScreenshots.js' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.js' },
  ],
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `vite preview --config dev/vite.config.mjs --host 127.0.0.1 --port ${PORT} --strictPort`,
        port: PORT,
      },
});
