/** @jsxImportSource preact */
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tercet/domain/limits';
import { TAGLINE } from '@tercet/domain/verdictWording';
import { brandGradient, darkColors, lightColors } from '@tercet/tokens/colors';
import { radii, spacing } from '@tercet/tokens/layout';
import { typography } from '@tercet/tokens/typography';
import type { JSX } from 'preact';
import type { SiteConfig } from '../siteConfig';
import { BRAND_GRADIENT, FONT_FAMILY, formatTextStyle } from '../web/styles/tokenStyles';
import { renderDocument } from '../web/renderDocument';
import type { Mail } from './mailSender';

interface SignInMailInput {
  to: string;
  code: string;
  siteConfig: SiteConfig;
}

// Subjects appear on lock screens and in mail server logs, so this one omits the code.
const SUBJECT = 'Your Tercet code';
const INSTRUCTION = 'Enter it in Tercet to confirm it’s you.';
const EXPIRY_NOTICE = `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.`;
const IGNORE_NOTICE = 'If you didn’t ask for a code, you can safely ignore this message.';

// Mail clients need inline styles. Those that support a dark theme apply these overrides.
const DARK_STYLES = `@media (prefers-color-scheme:dark){
.page{background:${darkColors.background}!important}
.card{background:${darkColors.surface}!important;color:${darkColors.text}!important}
.code{background:${darkColors.primaryTint}!important;color:${darkColors.primary}!important}
.secondary{color:${darkColors.secondaryText}!important}}`;

const SECONDARY = `color:${lightColors.secondaryText};`;
const STYLES = {
  page: `margin:0;padding:${spacing.xl}px ${spacing.md}px;background:${lightColors.background}`,
  table: `max-width:480px;font-family:${FONT_FAMILY}`,
  header: `${formatTextStyle(typography.header)}padding:${spacing.xl}px;color:${lightColors.onGradient};background-color:${brandGradient.colors[0]};background-image:${BRAND_GRADIENT};border-radius:${radii.card}px ${radii.card}px 0 0`,
  card: `padding:${spacing.xl}px;color:${lightColors.text};background:${lightColors.surface};border-radius:0 0 ${radii.card}px ${radii.card}px`,
  title: `${formatTextStyle(typography.title)}margin:0 0 ${spacing.sm}px`,
  instruction: `${formatTextStyle(typography.body)}${SECONDARY}margin:0`,
  code: `${formatTextStyle({ ...typography.display, letterSpacing: spacing.sm })}margin:${spacing.xl}px 0;padding:${spacing.lg}px;text-align:center;color:${lightColors.primary};background:${lightColors.primaryTint};border-radius:${radii.control}px`,
  notice: `${formatTextStyle(typography.small)}${SECONDARY}margin:${spacing.sm}px 0 0`,
  footer: `${formatTextStyle(typography.caption)}${SECONDARY}padding:${spacing.lg}px;text-align:center`,
};

function SignInMailDocument({ code, siteConfig }: Omit<SignInMailInput, 'to'>): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>{SUBJECT}</title>
        <style dangerouslySetInnerHTML={{ __html: DARK_STYLES }} />
      </head>
      <body class="page" style={STYLES.page}>
        <table
          role="presentation"
          style={`${STYLES.table};width:100%;margin:auto;border-spacing:0`}
        >
          <tbody>
            <tr>
              <td style={STYLES.header}>Tercet</td>
            </tr>
            <tr>
              <td class="card" style={STYLES.card}>
                <h1 style={STYLES.title}>Your code</h1>
                <p class="secondary" style={STYLES.instruction}>
                  {INSTRUCTION}
                </p>
                <p class="code" style={STYLES.code}>
                  {code}
                </p>
                {[EXPIRY_NOTICE, IGNORE_NOTICE].map((notice) => (
                  <p class="secondary" style={STYLES.notice}>
                    {notice}
                  </p>
                ))}
              </td>
            </tr>
            <tr>
              <td class="secondary" style={STYLES.footer}>
                {TAGLINE}
                <br />
                {siteConfig.operatorName} · {siteConfig.operatorEmail}
              </td>
            </tr>
          </tbody>
        </table>
      </body>
    </html>
  );
}

/** The text part has no variable text but the code, so that code autofill finds one number only. */
export function renderSignInMail({ to, code, siteConfig }: SignInMailInput): Mail {
  const paragraphs = [`Your Tercet code is ${code}`, INSTRUCTION, EXPIRY_NOTICE, IGNORE_NOTICE];
  return {
    to,
    subject: SUBJECT,
    text: `${paragraphs.join('\n\n')}\n`,
    html: renderDocument(<SignInMailDocument code={code} siteConfig={siteConfig} />),
  };
}
