import { findBundleErrors } from '../../scripts/checkBundles';

test('reports each source from dev/ or test/', () => {
  expect(findBundleErrors(['index.ts', 'dev/index.ts', 'test/fixtures.ts'])).toEqual([
    'the bundle contains dev/index.ts',
    'the bundle contains test/fixtures.ts',
  ]);
});

test('accepts a dev/ directory inside a package', () => {
  expect(findBundleErrors(['index.ts', 'node_modules/example/dev/index.js'])).toEqual([]);
});

test('reports a source map whose paths are not relative to the project', () => {
  expect(findBundleErrors(['footfall/index.ts', 'footfall/dev/index.ts'])).toEqual([
    'the source map does not list index.ts',
  ]);
});
