import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import appJson from '../app.json';
import packageJson from '../package.json';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'app.config.ts', 'package.json', 'assets', 'plugins'];
const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const LIBRARY_MANIFEST = 'android/src/main/AndroidManifest.xml';

/** Each generated file with the texts that it contains, ignoring whitespace between XML tags. */
const EXPECTED_FILES = {
  'android/app/build.gradle': ["applicationId 'de.versweise.app'"],
  'android/gradle.properties': ['node_modules/@notifee/react-native/android/libs'],
  'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png': [],
  'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml': ['<foreground', '<monochrome'],
  'android/app/src/main/res/values/colors.xml': ['"splashscreen_background">#0F1B2A'],
  [APP_MANIFEST]: [
    'android:scheme="versweise"',
    'android:supportsRtl="false"',
    'PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
    '"android.permission.ACCESS_COARSE_LOCATION"/>',
    '"android.permission.HIGH_SAMPLING_RATE_SENSORS"/>',
    '"android.permission.POST_NOTIFICATIONS"/>',
    '"android.permission.SCHEDULE_EXACT_ALARM"/>',
  ],
  'ios/Versweise.xcodeproj/project.pbxproj': [
    'PRODUCT_BUNDLE_IDENTIFIER = "de.versweise.app"',
    'TARGETED_DEVICE_FAMILY = "1,2"',
    'PrivacyInfo.xcprivacy in Resources',
  ],
  'ios/Versweise/Images.xcassets/SplashScreenLogo.imageset/image@3x.png': [],
  'ios/Versweise/PrivacyInfo.xcprivacy': ['<key>NSPrivacyTracking</key><false/>'],
  'ios/Versweise/Info.plist': [
    '<key>CFBundleDevelopmentRegion</key><string>de</string>',
    '<key>CFBundleURLSchemes</key><array><string>versweise</string>',
    '<key>ExpoLocalization_supportsRTL</key><false/>',
    '<key>NSLocationWhenInUseUsageDescription</key>',
    '<key>UIBackgroundModes</key><array><string>processing</string></array>',
    '<string>com.expo.modules.backgroundtask.processing</string>',
  ],
};

// A copy of the inputs keeps the developer's own android/ and ios/ directories untouched.
const projectRoot = mkdtempSync(path.join(tmpdir(), 'check-prebuild-'));

function generateProjects(): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectRoot, stdio: 'inherit' });
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8').replaceAll(/>\s+</g, '><');
}

function listMissingTexts([relativePath, expectedTexts]: [string, string[]]): string[] {
  if (!existsSync(path.join(projectRoot, relativePath))) return [`${relativePath} does not exist`];
  const fileText = readProjectFile(relativePath);
  return expectedTexts
    .filter(text => !fileText.includes(text))
    .map(text => `${relativePath} does not contain ${text}`);
}

/** Gradle merges every library's permissions into the app unless the app config blocks them. */
function listUnlistedPermissions(): string[] {
  const { permissions, blockedPermissions } = appJson.expo.android;
  const libraryManifests = Object.keys(packageJson.dependencies)
    .map(packageName => path.join('node_modules', packageName, LIBRARY_MANIFEST))
    .filter(manifestPath => existsSync(path.join(projectRoot, manifestPath)));
  return [APP_MANIFEST, ...libraryManifests].flatMap(manifestPath => {
    const names = readProjectFile(manifestPath).match(/(?<=<uses-permission[^>]*:name=")[^"]+/g);
    return (names ?? [])
      .filter(name => !permissions.includes(name) && !blockedPermissions.includes(name))
      .map(name => `${manifestPath} declares ${name}, which app.json neither lists nor blocks`);
  });
}

/** The default permission text of every Expo plugin is English and starts with "Allow". */
function listEnglishPermissionTexts(): string[] {
  const infoPlist = readProjectFile('ios/Versweise/Info.plist');
  const keys = infoPlist.match(/\w+UsageDescription(?=<\/key><string>Allow )/g) ?? [];
  return keys.map(key => `Info.plist has the English default text for ${key}`);
}

process.on('exit', () => rmSync(projectRoot, { recursive: true }));
generateProjects();
const errors = [
  ...Object.entries(EXPECTED_FILES).flatMap(listMissingTexts),
  ...listUnlistedPermissions(),
  ...listEnglishPermissionTexts(),
];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The generated iOS and Android projects have the expected settings.');
}
