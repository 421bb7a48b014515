import { selectDependencies } from './buildFunctionsPackage';

const rootDependencies = { 'firebase-admin': '14.0.0', '@noble/hashes': '2.0.0', react: '19.0.0' };

test('selects the root version of each imported package', () => {
  const specifiers = ['firebase-admin/app', 'firebase-admin/auth', '@noble/hashes/sha2.js'];
  expect(selectDependencies(specifiers, rootDependencies)).toEqual({
    'firebase-admin': '14.0.0',
    '@noble/hashes': '2.0.0',
  });
});

test('omits built-in modules', () => {
  expect(selectDependencies(['node:crypto', 'path'], rootDependencies)).toEqual({});
});

test('rejects an import that is not a root dependency', () => {
  expect(() => selectDependencies(['fast-check'], rootDependencies)).toThrow('"fast-check"');
});
