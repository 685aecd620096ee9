import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e)\/|^\/src\/.*\.test\.tsx?$/;

/** Reads the source maps that `expo export --source-maps` writes. */
function listBundleSources(platform: string): string[] {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  assert.ok(sources.includes('/index.tsx'), `the ${platform} source map does not list /index.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `the ${platform} bundle contains development or test modules`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`);
}
