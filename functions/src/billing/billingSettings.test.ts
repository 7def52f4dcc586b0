import { TEST_SITE_CONFIG } from '../../../test/support/createTestContext';
import { readAppStoreSettings, readPlaySettings } from './billingSettings';

afterEach(() => jest.restoreAllMocks());

it('reads the App Store settings from the environment and the site config', () => {
  jest.replaceProperty(process, 'env', {
    APPLE_ISSUER_ID: 'issuer-id',
    APPLE_KEY_ID: 'key-id',
    APPLE_PRIVATE_KEY: 'private-key',
    APPLE_ROOT_CERTIFICATES: 'first,second',
  });

  expect(readAppStoreSettings(TEST_SITE_CONFIG)).toMatchObject({
    applicationId: TEST_SITE_CONFIG.applicationId,
    appleAppId: TEST_SITE_CONFIG.appleAppId,
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: 'private-key',
    rootCertificates: 'first,second',
  });
});

it('names an empty App Store setting in the error code, which logs record', () => {
  jest.replaceProperty(process, 'env', { APPLE_ISSUER_ID: '' });

  expect(() => readAppStoreSettings(TEST_SITE_CONFIG)).toThrow(
    expect.objectContaining({ code: 'invalid_setting:APPLE_ISSUER_ID' }),
  );
});

it('leaves the Play credentials and host at their defaults', () => {
  expect(readPlaySettings(TEST_SITE_CONFIG)).toEqual({
    applicationId: TEST_SITE_CONFIG.applicationId,
    timeoutMs: expect.any(Number),
  });
});
