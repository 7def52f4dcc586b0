import { mapAdvisors } from '@tercet/domain/advisors';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';
import type { SmtpSettings } from './auth/smtpMailSender';
import type { ModelSettings } from './models/createModelClient';
import { readSetting, requiredSchema } from './readSetting';
import type { SiteConfig } from './siteConfig';

// `firebase deploy` refuses to continue while one of these parameters has no value.
const publicBaseUrl = defineString('PUBLIC_BASE_URL');
const operatorName = defineString('OPERATOR_NAME');
const operatorEmail = defineString('OPERATOR_EMAIL');
const applicationId = defineString('APPLICATION_ID');
const appleTeamId = defineString('APPLE_TEAM_ID');
const appleAppId = defineInt('APPLE_APP_ID');
const androidFingerprints = defineString('ANDROID_CERTIFICATE_FINGERPRINTS');
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 465 });
const smtpUser = defineString('SMTP_USER');
const mailFrom = defineString('MAIL_FROM');

const smtpPassword = defineSecret('SMTP_PASSWORD');
const signInSecret = defineSecret('SIGN_IN_SECRET');
const apiKeys = {
  gpt: defineSecret('OPENAI_API_KEY'),
  claude: defineSecret('ANTHROPIC_API_KEY'),
  gemini: defineSecret('GEMINI_API_KEY'),
};

export const SIGN_IN_SECRETS = [signInSecret, smtpPassword];
export const MODEL_SECRETS = Object.values(apiKeys);

const MIN_SIGN_IN_SECRET_LENGTH = 32;

export function readSiteConfig(): SiteConfig {
  const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });
  return {
    publicBaseUrl: readSetting(publicBaseUrl, httpsUrlSchema).replace(/\/$/, ''),
    operatorName: readSetting(operatorName, requiredSchema),
    operatorEmail: readSetting(operatorEmail, z.email()),
    applicationId: readSetting(applicationId, requiredSchema),
    appleTeamId: readSetting(appleTeamId, requiredSchema),
    appleAppId: readSetting(appleAppId, z.int().positive()),
    androidCertificateFingerprints: readSetting(androidFingerprints, requiredSchema).split(
      /\s*,\s*/,
    ),
  };
}

export function readSignInSecret(): string {
  return readSetting(signInSecret, z.string().min(MIN_SIGN_IN_SECRET_LENGTH));
}

export function readSmtpSettings(): SmtpSettings {
  return {
    host: readSetting(smtpHost, requiredSchema),
    port: readSetting(smtpPort, z.int().positive()),
    user: readSetting(smtpUser, requiredSchema),
    password: readSetting(smtpPassword, requiredSchema),
    from: readSetting(mailFrom, requiredSchema),
    requireTls: true,
  };
}

export function readProviderSettings(): ModelSettings {
  return mapAdvisors((advisor) => ({ apiKey: readSetting(apiKeys[advisor], requiredSchema) }));
}
