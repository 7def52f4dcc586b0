import {
  readProviderSettings,
  readSignInSecret,
  readSiteConfig,
  readSmtpSettings,
} from './settings';

const ENVIRONMENT = {
  PUBLIC_BASE_URL: 'https://tercet.example/',
  OPERATOR_NAME: 'Example Operator Ltd',
  OPERATOR_EMAIL: 'privacy@tercet.example',
  APPLICATION_ID: 'app.tercet',
  APPLE_TEAM_ID: 'ABCDE12345',
  APPLE_APP_ID: '1234567890',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
  SMTP_HOST: 'smtp.tercet.example',
  SMTP_PORT: '587',
  SMTP_USER: 'mailer',
  SMTP_PASSWORD: 'password',
  MAIL_FROM: 'sign-in@tercet.example',
  SIGN_IN_SECRET: 's'.repeat(32),
  OPENAI_API_KEY: 'key',
  ANTHROPIC_API_KEY: 'key',
  GEMINI_API_KEY: 'key',
};

function setEnvironment(overrides = {}) {
  jest.replaceProperty(process, 'env', { ...ENVIRONMENT, ...overrides });
}

afterEach(() => jest.restoreAllMocks());

it('removes the trailing slash of PUBLIC_BASE_URL', () => {
  setEnvironment();
  expect(readSiteConfig().publicBaseUrl).toBe('https://tercet.example');
});

it('splits the certificate fingerprints', () => {
  setEnvironment();
  expect(readSiteConfig().androidCertificateFingerprints).toEqual(['AA:BB', 'CC:DD']);
});

it('refuses a PUBLIC_BASE_URL that is not HTTPS', () => {
  setEnvironment({ PUBLIC_BASE_URL: 'http://tercet.example' });
  expect(readSiteConfig).toThrow('PUBLIC_BASE_URL: must be an https:// URL');
});

it('names a missing model key', () => {
  setEnvironment({ GEMINI_API_KEY: '' });
  expect(readProviderSettings).toThrow('GEMINI_API_KEY: is required');
});

it('refuses a short SIGN_IN_SECRET', () => {
  setEnvironment({ SIGN_IN_SECRET: 'short' });
  expect(readSignInSecret).toThrow('SIGN_IN_SECRET');
});

it('requires TLS for SMTP', () => {
  setEnvironment();
  expect(readSmtpSettings().requireTls).toBe(true);
});
