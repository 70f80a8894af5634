// Checks the production bundles that `npm run build` writes to dist/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { listUsedClassNames } from './classNames.mjs';

const DEV_MODULE_PATTERN = /^\/?(dev|test|scripts)\//;
// Removes a focus ring that phones do not draw.
const BROWSER_ONLY_CLASS_NAMES = ['outline-none'];

function listClassesWithoutStyle({ sources, sourcesContent }, platform) {
  const stylesheetIndex = sources.findIndex((source) => source.endsWith(`.cache/${platform}.js`));
  const { rules } = runInNewContext(
    sourcesContent[stylesheetIndex].match(/\(\{"\$compiled".*\)/s)[0],
  );
  return listUsedClassNames()
    .filter((name) => !BROWSER_ONLY_CLASS_NAMES.includes(name))
    .filter((name) => !rules[name]?.n.some((rule) => rule.d.length > 0));
}

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { sources } = sourceMap;

  assert.ok(sources.includes('/app/App.jsx'), `The ${platform} source map lists no /app/App.jsx`);
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  assert.deepEqual(devModules, [], `The ${platform} bundle contains ${devModules}`);
  const unstyledClasses = listClassesWithoutStyle(sourceMap, platform);
  assert.deepEqual(unstyledClasses, [], `No ${platform} style exists for ${unstyledClasses}`);

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB; no development module; every class has a native style`,
  );
}
