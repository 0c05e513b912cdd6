import { XMLParser } from 'fast-xml-parser';
import { themes } from '../../src/theme/tokens';
import { readPngHeader, readProjectFile } from './support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

function readXml(relativePath) {
  return parser.parse(readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`), true);
}

const { manifest } = readXml('AndroidManifest.xml');
const { application } = manifest;
const buildScript = readProjectFile('android/app/build.gradle');

test('the application id is app.intray', () => {
  expect(buildScript).toContain('applicationId "app.intray"');
});

test('the app requests only network and notification permissions', () => {
  const requested = manifest['uses-permission'].filter(({ node }) => node !== 'remove');
  expect(requested.map(({ name }) => name.replace('android.permission.', ''))).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test.each(['SCHEDULE_EXACT_ALARM', 'FOREGROUND_SERVICE'])("notifee's %s is removed", permission => {
  const removal = { name: `android.permission.${permission}`, node: 'remove' };
  expect(manifest['uses-permission']).toContainEqual(removal);
});

test('a right-to-left system language does not mirror the layout', () => {
  expect(application.supportsRtl).toBe('false');
});

test('backup is disabled', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])("%s excludes AsyncStorage's files", transport => {
  const rules = readXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];
  expect(rules[transport].exclude).toContainEqual({ domain: 'file', path: '.' });
});

test('the build type decides whether cleartext traffic is allowed', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  // A network security configuration would override the attribute.
  expect(application.networkSecurityConfig).toBeUndefined();
});

test('intray:// links open the running activity', () => {
  expect(application.activity.launchMode).toBe('singleTask');
  expect(application.activity['intent-filter']).toContainEqual({
    action: { name: 'android.intent.action.VIEW' },
    category: [
      { name: 'android.intent.category.BROWSABLE' },
      { name: 'android.intent.category.DEFAULT' },
    ],
    data: { scheme: 'intray' },
  });
});

test('only the debug build type uses the debug key', () => {
  expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release$/m);
  expect(buildScript.match(/signingConfigs\.debug/g)).toHaveLength(1);
});

test('debug builds load the development entry', () => {
  expect(readProjectFile(`${MAIN_DIRECTORY}/java/app/intray/MainApplication.kt`)).toContain(
    'if (BuildConfig.DEBUG) "dev/phone/index"',
  );
});

test.each(Object.entries({ mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }))(
  'the %s launcher icons are %i px',
  (density, size) => {
    for (const name of ['ic_launcher', 'ic_launcher_round']) {
      const header = readPngHeader(`${MAIN_DIRECTORY}/res/mipmap-${density}/${name}.png`);
      expect(header).toMatchObject({ width: size, height: size });
    }
  },
);

test.each(['foreground', 'monochrome'])('the adaptive icon has a %s vector', layer => {
  const { drawable } = readXml('res/mipmap-anydpi-v26/ic_launcher.xml')['adaptive-icon'][layer];
  expect(readXml(`res/${drawable.slice(1)}.xml`).vector.width).toBe('108dp');
});

test('the notification icon survives resource shrinking', () => {
  expect(readXml('res/drawable/ic_notification.xml').vector.width).toBe('24dp');
  expect(readXml('res/raw/app_intray_keep.xml').resources.keep).toBe('@drawable/ic_notification');
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the native colours match the %s theme', (scheme, directory) => {
  expect(readXml(`res/${directory}/colors.xml`).resources.color).toEqual(
    expect.arrayContaining([
      { name: 'accent', '#text': themes[scheme].tones.brand.text },
      { name: 'page_background', '#text': themes[scheme].colors.page },
    ]),
  );
});
