interface PermissionSources {
  appManifest: string;
  libraryManifests: string[];
  infoPlist: string;
}

const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  // NetInfo
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  // Haptics
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

function listPermissions(manifest: string): { name: string; isRemoved: boolean }[] {
  return (manifest.match(/<uses-permission[^>]*>/g) ?? []).map((tag) => ({
    name: /android:name="([^"]+)"/.exec(tag)?.[1] ?? tag,
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

/** Reports each Android permission that is neither allowed nor blocked, and each iOS permission prompt. */
export function findPermissionProblems({
  appManifest,
  libraryManifests,
  infoPlist,
}: PermissionSources): string[] {
  const unexpectedNames = new Set(
    [appManifest, ...libraryManifests].flatMap(listPermissions).map(({ name }) => name),
  );
  for (const name of ALLOWED_ANDROID_PERMISSIONS) unexpectedNames.delete(name);
  for (const { name, isRemoved } of listPermissions(appManifest)) {
    if (isRemoved) unexpectedNames.delete(name);
  }
  const usageKeys = infoPlist.match(/NS\w+UsageDescription/g) ?? [];
  return [...unexpectedNames, ...usageKeys].map((name) => `unexpected permission ${name}`);
}
