import { findPermissionProblems } from './findPermissionProblems';

const CAMERA = '<uses-permission android:name="android.permission.CAMERA"/>';
const SOURCES = {
  appManifest: '<uses-permission android:name="android.permission.INTERNET"/>',
  libraryManifests: [],
  infoPlist: '',
};

describe('findPermissionProblems', () => {
  it('reports a permission that a library adds', () => {
    expect(findPermissionProblems({ ...SOURCES, libraryManifests: [CAMERA] })).toEqual([
      'unexpected permission android.permission.CAMERA',
    ]);
  });

  it('accepts that permission once the app blocks it', () => {
    const appManifest = CAMERA.replace('/>', ' tools:node="remove"/>');

    expect(findPermissionProblems({ ...SOURCES, appManifest, libraryManifests: [CAMERA] })).toEqual(
      [],
    );
  });

  it('reports an iOS permission prompt', () => {
    const infoPlist = '<key>NSCameraUsageDescription</key>';

    expect(findPermissionProblems({ ...SOURCES, infoPlist })).toEqual([
      'unexpected permission NSCameraUsageDescription',
    ]);
  });
});
