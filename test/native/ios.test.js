import appConfig from '../../app.json';
import packageJson from '../../package.json';
import { readProjectFile } from './readProjectFile';

const infoPlist = readProjectFile('ios/Amble/Info.plist');
const privacyManifest = readProjectFile('ios/Amble/PrivacyInfo.xcprivacy');
const appDelegate = readProjectFile('ios/Amble/AppDelegate.swift');
const xcodeProject = readProjectFile('ios/Amble.xcodeproj/project.pbxproj');

// The file libraries link Photos, and App Store Connect refuses that without a purpose string.
test('Info.plist has purpose strings only for Face ID and Photos', () => {
  expect(infoPlist.match(/\w+UsageDescription/g)).toEqual([
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Info.plist does not expose the Documents directory, which holds MMKV', () => {
  expect(infoPlist).not.toMatch(
    /UIFileSharingEnabled|UISupportsDocumentBrowser/,
  );
});

test('the privacy manifest declares no collected data', () => {
  expect(privacyManifest).toMatch(
    /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
  );
});

test('the privacy manifest declares no tracking', () => {
  expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
});

test('the scene delegate named in Info.plist exists', () => {
  const [, className] = infoPlist.match(/\$\(PRODUCT_MODULE_NAME\)\.(\w+)/);

  expect(appDelegate).toContain(`class ${className}: ExpoAppSceneDelegate`);
});

test('the app delegate starts the component named in app.json', () => {
  expect(appDelegate).toContain(
    `reactNativeFactoryModuleName = "${appConfig.name}"`,
  );
});

test('MARKETING_VERSION equals the version in package.json in both configurations', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    packageJson.version,
    packageJson.version,
  ]);
});
