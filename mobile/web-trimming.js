// Metro keeps whatever is imported, and a browser would download it all. Expo's own tree shaking
// is experimental, and takes minutes over each build.
const { readdirSync, readFileSync } = require('node:fs');
const { join, sep } = require('node:path');

const UNUSED_LIBRARIES = [
  // Gesture Handler takes it if it is there, and the sheets animate without it.
  'react-native-reanimated/',
  // Only Hermes lacks plural rules.
  'intl-pluralrules/',
  // The web opens links in a tab.
  'expo-web-browser/',
  // Zod's other languages, and its converters. Problems are worded in `shared`.
  'zod/v4/locales/index\\.',
  'zod/v4/core/(compile|serialize)\\.',
  'zod/v4/classic/(deserialize|from-json-schema)\\.',
];
const UNUSED_LIBRARY = new RegExp(`/node_modules/(${UNUSED_LIBRARIES.join('|')})`);

/** Libraries wrap these lists for others to use. The app's own import of one still finds it. */
const LIST = /\/react-native-web\/dist\/.*(Flat|Section|Virtualized)List(\/index)?\.js$/;
const LIST_WRAPPER =
  /\/(react-native-web\/dist\/(index|.*\/Animated)|(GestureComponents|findNodeHandle)\.web)\.js$/;
const NO_LIST = 'react-native-web/dist/modules/UnimplementedView';

const SHARED = join(__dirname, '../shared/src');
const SOURCES = ['app', 'components', 'constants', 'features', 'locales', 'services', 'stores'];
const BARREL_IMPORT = /\{([^}]*)\} from '(?:@kvartal\/shared|\S*\/index\.ts)'/g;
const EXPORTED_NAME = /^export (?:async )?(?:const|function\*?|class) (\w+)/gm;

const captures = (path, pattern) =>
  [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, capture]) => capture);

/** Every name that the app, or `shared` itself, takes from one of the index files of `shared`. */
const importedNames = new Set(
  [SHARED, ...SOURCES.map((folder) => join(__dirname, folder))]
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((path) => /\.tsx?$/.test(path) && !path.includes(`${sep}stand-in${sep}`))
    .flatMap((path) => captures(path, BARREL_IMPORT))
    .flatMap((names) => names.split(/\W+/)),
);

/** A file of `shared` that only the server calls, as an index file passes it on. */
function isUnusedRule(path, importer) {
  if (!importer.startsWith(SHARED) || !importer.endsWith(`${sep}index.ts`)) return false;
  if (captures(path, /^export (\*|\{|const [{[])/gm).length > 0) return false;
  return !captures(path, EXPORTED_NAME).some((name) => importedNames.has(name));
}

/** A Metro resolver that leaves out of the exported web app what it never calls. */
module.exports = function resolveTrimmed(context, name, platform) {
  const found = context.resolveRequest(context, name, platform);
  if (platform !== 'web' || context.dev || found.type !== 'sourceFile') return found;
  const [path, importer] = [found.filePath, context.originModulePath].map((file) =>
    file.replaceAll(sep, '/'),
  );
  if (LIST.test(path) && LIST_WRAPPER.test(importer))
    return context.resolveRequest(context, NO_LIST, platform);
  const isUnused =
    UNUSED_LIBRARY.test(path) || isUnusedRule(found.filePath, context.originModulePath);
  return isUnused ? { type: 'empty' } : found;
};
