import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { readJson, resolveProjectPath, ROOT_DIRECTORY, runCommand } from '../project';
import { assertOnlyShippedFiles, type BundledModule } from './modules';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

// The executable that React Native's Gradle and Xcode builds run.
const HERMES_COMPILER = resolveProjectPath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
// -output-source-map moves the debug information out of the bytecode.
const HERMES_FLAGS = ['-emit-binary', '-O', '-w', '-output-source-map'];

interface PhoneBundle {
  bytecodeSizeBytes: number;
  modules: BundledModule[];
}

/** Metro writes an index source map with one section for each module. */
interface IndexSourceMap {
  sections: { offset: { line: number }; map: { sources: [string] } }[];
}

function listModules(code: string, { sections }: IndexSourceMap): BundledModule[] {
  const lines = code.split('\n');
  return sections.map(({ offset, map }, index) => {
    const moduleLines = lines.slice(offset.line, sections[index + 1]?.offset.line);
    return {
      file: path.relative(ROOT_DIRECTORY, resolveProjectPath(map.sources[0])),
      sizeBytes: Buffer.byteLength(moduleLines.join('\n')),
    };
  });
}

/** Writes the release bundle to dist/<platform>, with the options of a native release build. */
export async function buildPhoneBundle(platform: Platform): Promise<PhoneBundle> {
  const outputDirectory = resolveProjectPath('dist', platform);
  const bundleFile = path.join(outputDirectory, 'index.bundle');
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = `${bundleFile}.hbc`;
  await mkdir(outputDirectory, { recursive: true });

  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const modules = listModules(await readFile(bundleFile, 'utf8'), readJson(sourceMapFile));
  const files = modules.map(({ file }) => file);
  assertOnlyShippedFiles(platform, files);
  await runCommand(HERMES_COMPILER, [...HERMES_FLAGS, '-out', bytecodeFile, bundleFile]);

  return { bytecodeSizeBytes: (await stat(bytecodeFile)).size, modules };
}
