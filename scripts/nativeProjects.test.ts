// Checks what the native projects must agree on with each other and with the JavaScript.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import appManifest from '../app.json';
import { dependencies } from '../package.json';
import { readJson, resolveProjectPath } from './project';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const MAIN_ACTIVITY = 'android/app/src/main/java/app/porchlight/MainActivity.kt';

function readText(file: string) {
  return readFileSync(resolveProjectPath(file), 'utf8');
}

function readPermissionNames(manifestFile: string): string[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    isArray: tag => tag === 'uses-permission',
  });
  const elements = parser.parse(readText(manifestFile)).manifest['uses-permission'] ?? [];
  return elements.map((element: Record<string, string>) => element['@_android:name']);
}

const xcodeProject = readText('ios/Porchlight.xcodeproj/project.pbxproj');
const infoPlist = plist.parse(readText('ios/Porchlight/Info.plist'));

test("the Android manifest declares or removes each permission in a library's manifest", () => {
  const libraryPermissions = Object.keys(dependencies)
    .map(name => resolveProjectPath('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(readPermissionNames);
  expect(libraryPermissions).not.toEqual([]);
  expect(readPermissionNames(ANDROID_MANIFEST)).toEqual(expect.arrayContaining(libraryPermissions));
});

test.each([MAIN_ACTIVITY, 'ios/Porchlight/SceneDelegate.swift'])(
  '%s mounts the component that app.json names',
  file => {
    expect(readText(file)).toContain(`"${appManifest.name}"`);
  },
);

test("both Xcode configurations have app.json's version", () => {
  const versions = xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g);
  expect(versions).toEqual([appManifest.version, appManifest.version]);
});

test('the Xcode project references exactly the files in ios/Porchlight', () => {
  const referencedFiles = xcodeProject.match(/(?<=path = "?Porchlight\/)[^";]+/g);
  const files = readdirSync(resolveProjectPath('ios/Porchlight')).filter(
    name => !name.startsWith('.'),
  );
  expect(referencedFiles?.sort()).toEqual(files.sort());
});

test.each(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')))(
  '%s is translated into each declared language',
  key => {
    const { localizations } = readJson('ios/Porchlight/InfoPlist.xcstrings').strings[key];
    expect(Object.keys(localizations)).toEqual(infoPlist.CFBundleLocalizations);
  },
);

test('Info.plist registers the icon font', () => {
  const fontDirectory = resolveProjectPath(
    'node_modules/@react-native-vector-icons/ionicons/fonts',
  );
  expect(infoPlist.UIAppFonts).toEqual(readdirSync(fontDirectory));
});
