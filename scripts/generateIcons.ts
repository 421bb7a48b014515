import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { resolveProjectPath } from './project';

const MARK_FILE = resolveProjectPath('app/assets/mark.svg');
const MARK_SIZE = 96;
const SVG_DEFAULT_DENSITY = 72;

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const POINT_SCALES = [1, 2, 3];
const ASSET_CATALOG = 'ios/Porchlight/Images.xcassets';

/** CSS for the element ids in mark.svg. The silhouette is a luminance mask. */
const STYLESHEETS = {
  square: undefined,
  rounded: '#background { rx: 22px }',
  foreground: '#background { display: none }',
  silhouette: `
    #background, #lamp path { fill: black }
    #lamp, #rays { stroke: black }`,
};

interface Icon {
  style: keyof typeof STYLESHEETS;
  /** The side of the image, in points. */
  size: number;
  /** The side of the mark's viewBox, in points. The image pads or crops it around its centre. */
  markSize: number;
}

// An adaptive icon shows the central 72 of its 108 points, and a splash icon 192 of its 288.
const ANDROID_ICONS: Record<string, Icon> = {
  'mipmap/ic_launcher': { style: 'rounded', size: 48, markSize: 44 },
  'mipmap/ic_launcher_foreground': { style: 'foreground', size: 108, markSize: 72 },
  'mipmap/ic_launcher_monochrome': { style: 'silhouette', size: 108, markSize: 72 },
  // CallKeep looks for its notification icon only among the mipmaps.
  'mipmap/ic_notification': { style: 'silhouette', size: 24, markSize: 32 },
  'drawable/splash_icon': { style: 'foreground', size: 288, markSize: 192 },
};

const IOS_IMAGE_SETS: Record<string, Icon> = {
  SplashIcon: { style: 'foreground', size: 192, markSize: 192 },
  CallIcon: { style: 'silhouette', size: 40, markSize: 56 },
};

async function renderIcon({ style, size, markSize }: Icon, scale: number): Promise<Sharp> {
  const side = size * scale;
  const markSide = markSize * scale;
  const offset = Math.abs(side - markSide) / 2;
  const mark = sharp(MARK_FILE, {
    density: (SVG_DEFAULT_DENSITY * markSide) / MARK_SIZE,
    svg: { stylesheet: STYLESHEETS[style] },
  });
  const margins = { top: offset, bottom: offset, left: offset, right: offset };
  const image =
    markSide > side
      ? mark.extract({ top: offset, left: offset, width: side, height: side })
      : mark.extend({ ...margins, background: 'transparent' });
  if (style !== 'silhouette') {
    return image;
  }
  const mask = await image.extractChannel('red').png().toBuffer();
  const whiteSquare = { width: side, height: side, channels: 3, background: 'white' } as const;
  return sharp({ create: whiteSquare }).joinChannel(mask);
}

async function writeImage(file: string, image: Sharp): Promise<void> {
  await mkdir(resolveProjectPath(path.dirname(file)), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(resolveProjectPath(file));
}

async function writeCatalogContents(directory: string, images: object[]): Promise<void> {
  const contents = JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2);
  await writeFile(resolveProjectPath(directory, 'Contents.json'), `${contents}\n`);
}

function getScaledFileName(name: string, scale: number): string {
  return scale === 1 ? `${name}.png` : `${name}@${scale}x.png`;
}

async function writeScaledImages(directory: string, name: string, icon: Icon): Promise<void> {
  for (const scale of POINT_SCALES) {
    const file = path.join(directory, getScaledFileName(name, scale));
    await writeImage(file, await renderIcon(icon, scale));
  }
}

async function writeAndroidIcons(): Promise<void> {
  for (const [resource, icon] of Object.entries(ANDROID_ICONS)) {
    const [type, name] = resource.split('/');
    for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
      const file = `android/app/src/main/res/${type}-${density}/${name}.png`;
      await writeImage(file, await renderIcon(icon, scale));
    }
  }
}

async function writeIosIcons(): Promise<void> {
  const appIconDirectory = `${ASSET_CATALOG}/AppIcon.appiconset`;
  const appIcon = await renderIcon({ style: 'square', size: 1024, markSize: 1024 }, 1);
  // App Store Connect rejects an app icon that has an alpha channel.
  await writeImage(`${appIconDirectory}/AppIcon.png`, appIcon.removeAlpha());
  await writeCatalogContents(appIconDirectory, [
    { filename: 'AppIcon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' },
  ]);

  for (const [name, icon] of Object.entries(IOS_IMAGE_SETS)) {
    const directory = `${ASSET_CATALOG}/${name}.imageset`;
    await writeScaledImages(directory, name, icon);
    await writeCatalogContents(
      directory,
      POINT_SCALES.map(scale => ({
        filename: getScaledFileName(name, scale),
        idiom: 'universal',
        scale: `${scale}x`,
      })),
    );
  }
}

void Promise.all([
  writeScaledImages('app/assets', 'mark', {
    style: 'rounded',
    size: MARK_SIZE,
    markSize: MARK_SIZE,
  }),
  writeAndroidIcons(),
  writeIosIcons(),
]);
