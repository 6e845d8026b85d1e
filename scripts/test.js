import { findChromium } from './chromium.js';
import { run } from './steps.js';
import { buildBackend, buildWebApp, install } from './workspace.js';

/**
 * Says what is left out and why; in CI nothing may be.
 * @param {string} message
 */
function skip(message) {
  console.error(`\nSKIPPED: ${message}\n`);
  if (process.env.CI) process.exit(1);
}

install();
buildBackend();
run('npm exec -- vitest run');
run('npm test --workspace mobile');
if (findChromium()) {
  buildWebApp();
  run('npm exec -- playwright test');
} else {
  skip('the browser tests. Install Chromium, or set CHROMIUM_PATH to it or to Chrome.');
}
if (!process.env.TEST_DATABASE_URL) {
  skip(
    'the backend tests on PostgreSQL (they passed on SQLite). Set TEST_DATABASE_URL to run them.',
  );
}
