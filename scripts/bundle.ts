import { rm } from 'node:fs/promises';
import { resolveProjectPath } from './project';
import { buildFunctionsPackage } from './release/buildFunctionsPackage';
import { buildPhoneBundle, PLATFORMS, type Platform } from './release/buildPhoneBundle';
import { sumSizesByPackage } from './release/modules';
import { checkAutolinking, checkCodegen, checkPatches } from './release/nativeChecks';

const REPORTED_PACKAGE_COUNT = 12;

function formatSize(sizeBytes: number): string {
  return `${Math.round(sizeBytes / 1024).toLocaleString('en')} KiB`;
}

async function bundlePlatform(platform: Platform): Promise<void> {
  console.log(`\nBundling for ${platform}...`);
  const { bytecodeSizeBytes, modules } = await buildPhoneBundle(platform);
  const packageSizes = sumSizesByPackage(modules);
  console.log(`Hermes bytecode: ${formatSize(bytecodeSizeBytes)}`);
  console.log('Largest packages, as unminified JavaScript:');
  for (const [name, sizeBytes] of packageSizes.slice(0, REPORTED_PACKAGE_COUNT)) {
    console.log(`${formatSize(sizeBytes).padStart(12)}  ${name}`);
  }

  const bundledPackages = packageSizes.map(([name]) => name);
  const linkedPackages = await checkAutolinking(platform, bundledPackages);
  const specCount = await checkCodegen(platform, linkedPackages);
  console.log(`Autolinked libraries: ${linkedPackages.length}. Codegen specs: ${specCount}.`);
}

async function bundleRelease(): Promise<void> {
  await checkPatches();
  console.log('Patches: all applied');
  const { sizeBytes } = await buildFunctionsPackage();
  console.log(`Functions bundle: ${formatSize(sizeBytes)}`);
  for (const platform of PLATFORMS) {
    await rm(resolveProjectPath('dist', platform), { recursive: true, force: true });
    await bundlePlatform(platform);
  }
}

void bundleRelease();
