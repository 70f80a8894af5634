// Checks the production bundles that `npm run build` writes to dist/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const DEV_MODULE_PATTERN = /^\/?(dev|test|scripts)\//;

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  assert.ok(sources.includes('/app/App.jsx'), `The ${platform} source map lists no /app/App.jsx`);
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  assert.deepEqual(devModules, [], `The ${platform} bundle contains development modules`);

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, no development module`);
}
