import { existsSync, readdirSync } from 'node:fs';
import { readJson, resolveProjectPath, runCommand } from '../project';
import type { Platform } from './buildPhoneBundle';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

interface LibraryManifest {
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = resolveProjectPath('node_modules', packageName);
  const entries = existsSync(directory) ? readdirSync(directory) : [];
  return entries.some(entry =>
    platform === 'ios' ? entry.endsWith('.podspec') : entry === 'android',
  );
}

/** Fails if a patch does not apply, or was written for another version of its package. */
export async function checkPatches(): Promise<void> {
  await runCommand('patch-package', ['--error-on-fail', '--error-on-warn']);
}

/** Fails if a bundled package has native code that is not linked. Returns the linked packages. */
export async function checkAutolinking(
  platform: Platform,
  bundledPackages: string[],
): Promise<string[]> {
  const config: AutolinkingConfig = JSON.parse(await runCommand('react-native', ['config']));
  const linkedPackages = Object.entries(config.dependencies)
    .filter(([, { platforms }]) => platforms[platform])
    .map(([name]) => name);
  const unlinkedPackages = bundledPackages.filter(
    name =>
      name !== 'react-native' && hasNativeCode(name, platform) && !linkedPackages.includes(name),
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}. Add each to package.json dependencies.`,
    );
  }
  return linkedPackages;
}

/** Fails if codegen omits the bindings of a linked package. Returns the number of specs. */
export async function checkCodegen(platform: Platform, linkedPackages: string[]): Promise<number> {
  const outputDirectory = resolveProjectPath('dist', platform, 'codegen');
  await runCommand('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const generatedFiles = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  const specNames = linkedPackages.flatMap(name => {
    const { codegenConfig } = readJson<LibraryManifest>('node_modules', name, 'package.json');
    return codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [];
  });
  const missingSpecs = specNames.filter(name => !generatedFiles.some(file => file.includes(name)));
  if (missingSpecs.length > 0) {
    throw new Error(`Codegen wrote no ${platform} bindings for ${missingSpecs.join(', ')}`);
  }
  return specNames.length;
}
