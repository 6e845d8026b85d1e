import { startBackend } from './backend.ts';

export default async function startDemo() {
  process.env.KVARTAL_WEB_DIR ??= 'dist/web';
  // E2E_DEMO_DIR keeps the demo catalogue from one run to the next.
  const demo = await startBackend(['demo', '--listings', '3000'], process.env.E2E_DEMO_DIR);
  process.env.DEMO_URL = demo.url;
  process.env.DEMO_DIR = demo.dataDir;
  return () => demo.stop();
}
