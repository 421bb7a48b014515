const UNSHIPPED_FILE_PATTERN = /^(dev|test)\/|^(?!node_modules\/).*\.test\.tsx?$/;
const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^/]+/;

export interface BundledModule {
  /** Relative to the project root. */
  file: string;
  sizeBytes: number;
}

/** Returns "zod" for "zod/v4", and "@noble/hashes" for "@noble/hashes/sha2.js". */
export function getPackageName(specifier: string): string {
  return PACKAGE_NAME_PATTERN.exec(specifier)?.[0] ?? specifier;
}

/** Returns the innermost package that contains `file`, or the top-level directory of a project file. */
function getOwnerName(file: string): string {
  return getPackageName(file.replace(/^.*node_modules\//, ''));
}

/** Returns [name, sizeBytes] pairs in descending order of size. */
export function sumSizesByPackage(modules: BundledModule[]): [string, number][] {
  const sizes = new Map<string, number>();
  for (const { file, sizeBytes } of modules) {
    const name = getOwnerName(file);
    sizes.set(name, (sizes.get(name) ?? 0) + sizeBytes);
  }
  return [...sizes].sort(([, firstSize], [, secondSize]) => secondSize - firstSize);
}

/** `files` are relative to the project root. */
export function assertOnlyShippedFiles(bundleName: string, files: string[]): void {
  const unshippedFiles = files.filter(file => UNSHIPPED_FILE_PATTERN.test(file));
  if (unshippedFiles.length > 0) {
    throw new Error(
      `The ${bundleName} bundle contains development or test modules: ${unshippedFiles.join(', ')}`,
    );
  }
}
