import { buildBackend, buildWebApp, install } from './workspace.js';

// npm runs this after every install; after one of our own, the caller builds what it needs.
if (!process.env.KVARTAL_INSTALLING) {
  install();
  buildBackend();
  buildWebApp();
}
