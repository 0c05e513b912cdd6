import plist from 'plist';
import { version } from '../../package.json';
import { themes } from '../../src/theme/tokens';
import { readPngHeader, readProjectFile } from './support/projectFiles';

const ASSET_DIRECTORY = 'ios/Intray/Images.xcassets';

const info = plist.parse(readProjectFile('ios/Intray/Info.plist'));
const appDelegate = readProjectFile('ios/Intray/AppDelegate.swift');
const xcodeProject = readProjectFile('ios/Intray.xcodeproj/project.pbxproj');

function readAsset(name) {
  return JSON.parse(readProjectFile(`${ASSET_DIRECTORY}/${name}/Contents.json`));
}

/** Returns the setting's value in each build configuration that defines it. */
function getBuildSettingValues(name) {
  return [...xcodeProject.matchAll(new RegExp(`\\b${name} = "?(.+?)"?;`, 'g'))].map(
    ([, value]) => value,
  );
}

test('the bundle id is app.intray', () => {
  expect(getBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.intray', 'app.intray']);
});

test("the marketing version equals package.json's version", () => {
  expect(getBuildSettingValues('MARKETING_VERSION')).toEqual([version, version]);
});

test('the app declares no protected resource or background mode', () => {
  expect(Object.keys(info).filter(key => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
});

test('App Transport Security has no exception', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('intray:// links reach React Native', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['intray']);
  expect(appDelegate).toContain('RCTLinkingManager.application(');
});

test('app data is excluded from backup', () => {
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});

test('debug builds load the development entry', () => {
  expect(appDelegate).toMatch(/#if DEBUG\s+.*forBundleRoot: "dev\/phone\/index"/);
  expect(getBuildSettingValues('ENTRY_FILE')).toEqual(['dev/phone/index.ts']);
});

test('the icon font is registered', () => {
  expect(info.UIAppFonts).toEqual(['Ionicons.ttf']);
});

test('the privacy manifest declares no tracking', () => {
  const privacyManifest = plist.parse(readProjectFile('ios/Intray/PrivacyInfo.xcprivacy'));
  expect(privacyManifest.NSPrivacyTracking).toBe(false);
});

test.each(readAsset('AppIcon.appiconset').images)(
  'the $idiom $size icon at $scale is opaque and has its declared size',
  ({ filename, size, scale }) => {
    const sizePx = parseFloat(size) * parseFloat(scale);
    expect(readPngHeader(`${ASSET_DIRECTORY}/AppIcon.appiconset/${filename}`)).toEqual({
      width: sizePx,
      height: sizePx,
      isOpaque: true,
    });
  },
);

test.each([
  ['PageBackground', theme => theme.colors.page],
  ['AccentColor', theme => theme.tones.brand.text],
])('%s matches the light and dark themes', (name, getThemeColor) => {
  const hexColors = readAsset(`${name}.colorset`).colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });
  expect(hexColors).toEqual([themes.light, themes.dark].map(getThemeColor));
});
