import { readAppSettings } from './appSettings';

const ENVIRONMENT = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'project-id',
  FIREBASE_APP_ID: 'app-id',
  PUBLIC_BASE_URL: 'https://tercet.example/',
  APPLICATION_ID: 'com.example.tercet',
};

describe('readAppSettings', () => {
  it('returns the settings, with no trailing slash on the URL', () => {
    expect(readAppSettings(ENVIRONMENT)).toEqual({
      firebase: { apiKey: 'api-key', projectId: 'project-id', appId: 'app-id' },
      publicBaseUrl: 'https://tercet.example',
      applicationId: 'com.example.tercet',
      buildNumber: 1,
    });
  });

  it.each(Object.keys(ENVIRONMENT))('names %s when it is missing or blank', (name) => {
    for (const value of [undefined, ' ']) {
      expect(() => readAppSettings({ ...ENVIRONMENT, [name]: value })).toThrow(
        `${name} is required`,
      );
    }
  });

  it.each([
    ['PUBLIC_BASE_URL', 'http://tercet.example', 'must be an https:// URL'],
    ['APPLICATION_ID', 'tercet', 'must be a reverse domain name'],
    ['BUILD_NUMBER', '0', 'must be a positive integer'],
  ])('refuses %s=%s', (name, value, message) => {
    expect(() => readAppSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} ${message}`);
  });
});
