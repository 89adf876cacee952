import appConfig from '../../app.json';
import packageJson from '../../package.json';
import { readProjectFile } from './readProjectFile';

const MAIN_DIRECTORY = 'android/app/src/main';
const mainManifest = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const releaseManifest = readProjectFile(
  'android/app/src/release/AndroidManifest.xml',
);
const extractionRules = readProjectFile(
  `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
);
const mainActivity = readProjectFile(
  `${MAIN_DIRECTORY}/java/app/amble/planner/MainActivity.kt`,
);
const buildScript = readProjectFile('android/app/build.gradle');

function getRuleSection(tagName) {
  return extractionRules.match(
    new RegExp(`<${tagName}>(.*)</${tagName}>`, 's'),
  )[1];
}

test.each([
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
])('the release manifest removes the %s permission', permission => {
  expect(releaseManifest).toContain(
    `"android.permission.${permission}" tools:node="remove"`,
  );
});

test('the manifest disables backup', () => {
  expect(mainManifest).toContain('android:allowBackup="false"');
});

test('the manifest applies the data extraction rules', () => {
  expect(mainManifest).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
});

test.each(['root', 'file', 'database', 'sharedpref', 'external'])(
  'cloud backup excludes the %s domain',
  domain => {
    expect(getRuleSection('cloud-backup')).toContain(
      `<exclude domain="${domain}" path="." />`,
    );
  },
);

test('device transfer includes only the MMKV directory', () => {
  expect(getRuleSection('device-transfer').trim()).toBe(
    '<include domain="file" path="mmkv" />',
  );
});

test('SCHEDULE_EXACT_ALARM is the only exact-alarm permission', () => {
  expect(mainManifest.match(/\w+_EXACT_ALARM/g)).toEqual([
    'SCHEDULE_EXACT_ALARM',
  ]);
});

test('the activity disables the Recents screenshot', () => {
  expect(mainActivity).toContain('setRecentsScreenshotEnabled(false)');
});

test('the release build type does not use the debug keystore', () => {
  const [, releaseBuildType] = buildScript.match(
    /buildTypes {.*?release {(.*?)}/s,
  );

  expect(releaseBuildType).not.toContain('debug');
});

test('the activity starts the component named in app.json', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appConfig.name}"`,
  );
});

test('versionName equals the version in package.json', () => {
  expect(buildScript).toContain(`versionName "${packageJson.version}"`);
});
