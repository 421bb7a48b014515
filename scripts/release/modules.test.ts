import { assertOnlyShippedFiles, sumSizesByPackage } from './modules';

test.each(['dev/phone/index.ts', 'test/support/factories.ts', 'app/screens/Home.test.tsx'])(
  'assertOnlyShippedFiles names %s',
  file => {
    expect(() => assertOnlyShippedFiles('ios', ['index.js', file])).toThrow(file);
  },
);

test("assertOnlyShippedFiles accepts a package's own dev directory", () => {
  expect(() => assertOnlyShippedFiles('ios', ['node_modules/library/dev/index.js'])).not.toThrow();
});

test('sumSizesByPackage groups by innermost package, largest first', () => {
  const sizes = sumSizesByPackage([
    { file: 'app/providers.ts', sizeBytes: 1 },
    { file: 'node_modules/@noble/hashes/sha2.js', sizeBytes: 10 },
    { file: 'node_modules/zod/index.js', sizeBytes: 7 },
    { file: 'node_modules/library/node_modules/zod/index.js', sizeBytes: 5 },
  ]);
  expect(sizes).toEqual([
    ['zod', 12],
    ['@noble/hashes', 10],
    ['app', 1],
  ]);
});
