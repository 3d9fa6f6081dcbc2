// Checks the output of `expo export --source-maps` in dist/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 7_000_000;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;
  const { sources, sourcesContent } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);

  assert.ok(
    sources.includes('/src/registerApp.js'),
    `${bundlePath}.map does not list /src/registerApp.js`,
  );
  // Metro empties this module when it starts, and the app has no layout without it.
  const styleModule = `/node_modules/react-native-css-interop/.cache/${platform}.js`;
  assert.ok(
    sourcesContent[sources.indexOf(styleModule)]?.includes('bg-surface'),
    `${bundlePath} lacks the compiled styles of ${styleModule}`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|server)\//.test(source)),
    [],
  );
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `${bundlePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform} bundle: ${size} bytes, ${sources.length} modules, none from dev/`);
}
