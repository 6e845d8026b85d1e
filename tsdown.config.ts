import { defineConfig } from 'tsdown';

// Installed from a git URL, a workspace root cannot resolve its siblings, so they are bundled in.
export default defineConfig({
  entry: {
    kvartal: 'backend/app/cli/main.ts',
    'log-thread': 'backend/app/db/log-thread.ts',
    'run-thread': 'backend/app/collector/run/thread.ts',
    'catalogue-thread': 'backend/app/catalogue/regrouping/thread.ts',
    'estimates-thread': 'backend/app/catalogue/estimates/thread.ts',
  },
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  dts: false,
  clean: ['dist/*.js'],
  logLevel: 'warn',
  deps: { alwaysBundle: ['@kvartal/shared'] },
});
