import { copyFile, writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { build } from 'esbuild';
import { readJson, resolveProjectPath, ROOT_DIRECTORY, runCommand } from '../project';
import { assertOnlyShippedFiles, getPackageName } from './modules';

const MAIN_FILE = 'lib/index.mjs';
const NODE_VERSION = '22';

type Dependencies = Record<string, string>;

/** Returns the entries of `rootDependencies` that the import `specifiers` refer to. */
export function selectDependencies(
  specifiers: string[],
  rootDependencies: Dependencies,
): Dependencies {
  const names = specifiers.filter(specifier => !isBuiltin(specifier)).map(getPackageName);
  return Object.fromEntries(
    names.sort().map(name => {
      const version = rootDependencies[name];
      if (!version) {
        throw new Error(
          `The functions import "${name}", which is not in package.json dependencies`,
        );
      }
      return [name, version];
    }),
  );
}

/** Generates the manifest and lockfile from the root's, so a deployment runs the tested versions. */
async function writeManifest(specifiers: string[]): Promise<void> {
  const { dependencies } = readJson<{ dependencies: Dependencies }>('package.json');
  const manifest = {
    name: 'porchlight-functions',
    private: true,
    main: MAIN_FILE,
    engines: { node: NODE_VERSION },
    // firebase-admin lists its Firestore client only as an optional dependency.
    dependencies: selectDependencies([...specifiers, '@google-cloud/firestore'], dependencies),
  };
  const directory = resolveProjectPath('functions');
  await writeFile(`${directory}/package.json`, `${JSON.stringify(manifest, null, 2)}\n`);
  await copyFile(resolveProjectPath('package-lock.json'), `${directory}/package-lock.json`);
  // Removes the entries that the manifest does not need, and keeps the versions of the others.
  await runCommand('npm', ['prune', '--package-lock-only', '--offline', '--no-audit'], directory);
}

/** Makes functions/ deployable: one bundle that includes domain/, a manifest and a lockfile. */
export async function buildFunctionsPackage(): Promise<{ sizeBytes: number }> {
  const outputFile = `functions/${MAIN_FILE}`;
  const { metafile } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['functions/src/index.ts'],
    outfile: outputFile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: `node${NODE_VERSION}`,
    metafile: true,
  });
  const output = metafile.outputs[outputFile];
  if (!output) {
    throw new Error(`esbuild did not write ${outputFile}`);
  }
  assertOnlyShippedFiles('functions', Object.keys(metafile.inputs));
  await writeManifest(output.imports.map(({ path }) => path));
  return { sizeBytes: output.bytes };
}
