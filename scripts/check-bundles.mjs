// Checks the source maps of the iOS and Android bundles in dist/ for modules that must not ship.
import { readdirSync, readFileSync } from 'node:fs';

const REQUIRED_MODULE = '/src/platform/phone.js';
const FORBIDDEN_PATTERNS = [
  /^\/?(dev|test|e2e|bench|scripts)/,
  /^\/?server\/(?!protocol)/,
  // Either of these means that a whole library was bundled instead of the parts in use.
  /MaterialCommunityIcons\.json/,
  /react-native-paper\/(src|lib\/\w+)\/index/,
];

const isForbidden = (modulePath) => FORBIDDEN_PATTERNS.some((pattern) => pattern.test(modulePath));

function readModulePaths(platform) {
  const bundleDirectory = `dist/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(`${bundleDirectory}/${sourceMapName}`)).sources;
}

for (const platform of ['ios', 'android']) {
  const modulePaths = readModulePaths(platform);
  if (!modulePaths.includes(REQUIRED_MODULE)) {
    throw new Error(`The ${platform} bundle is missing ${REQUIRED_MODULE}`);
  }
  const forbiddenPaths = modulePaths.filter(isForbidden);
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle has forbidden modules: ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none forbidden`);
}
