// The `kvartal` command from a checkout: brings the build up to date, then runs it.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from './steps.js';
import { buildBackend, buildWebApp, install } from './workspace.js';

install();
buildBackend();
if (['demo', 'serve'].includes(process.argv[2] ?? '') && !process.env.KVARTAL_WEB_DIR)
  buildWebApp();

// The scheduler starts its runs from this path, and they must not rebuild a running server.
process.argv[1] = join(ROOT, 'dist/kvartal.js');
await import(pathToFileURL(process.argv[1]).href);
