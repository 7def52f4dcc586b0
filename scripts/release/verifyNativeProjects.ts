import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { APP_SCHEME, SHARE_PATH_PREFIX } from '@tercet/domain/appLinks';
import * as z from 'zod';
import { dependencies } from '../../package.json';
import { REPOSITORY_ROOT } from '../repositoryRoot';
import { findPermissionProblems } from './findPermissionProblems';
import { RELEASE_APPLICATION_ID, RELEASE_HOST } from './releaseEnvironment';
import { runExpoCli, runProgram } from './runProgram';

const PROJECT_FILES = ['app.config.ts', 'package.json', 'config', 'assets'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Tercet/Info.plist';

/** Text that each generated file must contain, compared without the white space between tags. */
const EXPECTED_CONTENTS = {
  [MANIFEST_PATH]: [
    'android:usesCleartextTraffic="false"',
    'android:allowBackup="false"',
    '<intent-filter android:autoVerify="true"',
    `<data android:scheme="https" android:host="${RELEASE_HOST}" android:pathPrefix="${SHARE_PATH_PREFIX}"/>`,
    `<data android:scheme="${APP_SCHEME}"/>`,
  ],
  'android/app/build.gradle': [`applicationId '${RELEASE_APPLICATION_ID}'`],
  [INFO_PLIST_PATH]: [
    '<key>NSAllowsArbitraryLoads</key><false/>',
    '<key>NSAllowsLocalNetworking</key><false/>',
    `<key>CFBundleURLSchemes</key><array><string>${APP_SCHEME}</string>`,
    '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
  ],
  'ios/Tercet/Tercet.entitlements': [`<string>applinks:${RELEASE_HOST}</string>`],
  'ios/Tercet/PrivacyInfo.xcprivacy': ['<key>NSPrivacyTracking</key><false/>'],
};

const expoModulesSchema = z.record(z.string(), z.object({ path: z.string() }));

function listExpoModules(): z.infer<typeof expoModulesSchema> {
  const args = [
    require.resolve('expo/bin/autolinking'),
    'search',
    '--platform',
    'android',
    '--json',
  ];
  return expoModulesSchema.parse(JSON.parse(runProgram(REPOSITORY_ROOT, process.execPath, args)));
}

/** Gradle merges these into the app's manifest, which prebuild does not do. */
function readLibraryManifests(expoModuleDirectories: string[]): string[] {
  const dependencyDirectories = Object.keys(dependencies).map((name) =>
    path.join(REPOSITORY_ROOT, 'node_modules', name),
  );
  return [...expoModuleDirectories, ...dependencyDirectories]
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Generates the iOS and Android projects in `directory`, which needs neither platform's SDK. */
export function verifyNativeProjects(directory: string): string[] {
  for (const name of PROJECT_FILES) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpoCli(directory, ['prebuild', '--no-install']);

  function readProjectFile(filePath: string): string {
    return readFileSync(path.join(directory, filePath), 'utf8').replace(/>\s+</g, '><');
  }

  const expoModules = listExpoModules();
  return [
    ...Object.entries(EXPECTED_CONTENTS).flatMap(([filePath, expectedTexts]) =>
      expectedTexts
        .filter((text) => !readProjectFile(filePath).includes(text))
        .map((text) => `${filePath} must contain ${text}`),
    ),
    ...Object.keys(expoModules)
      .filter((name) => name.startsWith('expo-dev-'))
      .map((name) => `${name} must not be linked into the production app`),
    ...findPermissionProblems({
      appManifest: readProjectFile(MANIFEST_PATH),
      libraryManifests: readLibraryManifests(Object.values(expoModules).map((entry) => entry.path)),
      infoPlist: readProjectFile(INFO_PLIST_PATH),
    }),
  ];
}
