/** @jsxImportSource preact */
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tercet/domain/limits';
import type { SiteConfig } from '../../siteConfig';
import { buildLegalPage, type LegalSection } from './legalPage';
import type { Page } from '../page';
import { getSitePath } from '../siteLinks';

const STORED_DATA: LegalSection = {
  title: 'What we keep',
  paragraphs: [
    <>
      <strong>Your account.</strong> Your e-mail address, when you signed up, your plan, how many
      questions you’ve used, and when you allowed questions to go to the AI providers.
    </>,
    <>
      <strong>Your councils.</strong> Your questions and options, the advisors’ answers and the
      verdicts, including questions that ended without a verdict.
    </>,
    <>
      <strong>Your decisions.</strong> If you record what you decided, we keep your choice, the
      review date and how it turned out. This is never shared and never sent to an AI provider.
    </>,
    <>
      <strong>Reports.</strong> If you report a verdict, we keep your reason and comment, and may
      read that council to review it.
    </>,
    <>
      <strong>Subscriptions.</strong> The store’s purchase identifier, the status and the renewal
      date. We never see your card or payment details.
    </>,
    <>
      <strong>Sign-in records.</strong> Codes expire after {SIGN_IN_CODE_LIFETIME_MINUTES} minutes
      and are stored only in scrambled form. To prevent abuse, we count code requests by e-mail and
      IP address, also in scrambled form, and remove the counts within a few days.
    </>,
    <>
      <strong>Logs.</strong> Our own logs hold identifiers, timings and error codes, and no
      questions, answers or e-mail addresses. Our hosting provider also logs the IP address and web
      address of each request.
    </>,
    <>
      <strong>On your device.</strong> The app saves your draft and recent verdicts so that they
      open offline. Signing out removes them.
    </>,
  ],
};

const RECIPIENTS: LegalSection = {
  title: 'Who receives it',
  paragraphs: [
    <>
      <strong>OpenAI, Anthropic and Google</strong> receive your question and options to answer
      them, and one of them receives the advisors’ answers to write the verdict. We ask for your
      permission first, and send no e-mail address or account identifier. They may keep requests for
      a time under their own terms. Leave out anything that you don’t want them to read.
    </>,
    <>
      <strong>Google Firebase</strong> runs our servers, sign-in and database. Data is encrypted in
      transit, and is processed in the United States.
    </>,
    <>
      <strong>Our e-mail provider</strong> receives your address to deliver sign-in codes.
    </>,
    <>
      <strong>Apple or Google Play</strong> handles payment, and receives a random identifier that
      ties a purchase to your account.
    </>,
  ],
};

const SHARE_LINKS: LegalSection = {
  title: 'Share links',
  paragraphs: [
    'Anyone with a share link can read that question, its options and the verdict. They don’t see your e-mail address, the advisors’ full reasoning or your recorded decision. We count how often a link is opened.',
    'A link stops working as soon as you revoke it or delete the council. We can’t take back a copy or an image that someone has already saved.',
  ],
};

export function buildPrivacyPage(siteConfig: SiteConfig): Page {
  return buildLegalPage(siteConfig, {
    title: 'Privacy Policy',
    updatedOn: 'January 10, 2027',
    sections: [
      {
        title: 'In short',
        paragraphs: [
          `Tercet is run by ${siteConfig.operatorName}. We use your data only to provide Tercet and keep it safe. We don’t sell it, show ads or track you, and this site sets no cookies. Tercet is for adults, 18 and over.`,
        ],
      },
      STORED_DATA,
      RECIPIENTS,
      SHARE_LINKS,
      {
        title: 'Your choices',
        paragraphs: [
          'In Settings you can export your data, revoke all share links, and withdraw your permission for the AI providers. Without that permission you can read your verdicts, but not ask new questions.',
          'We keep a council until you delete it. Deleting it also removes its answers, verdict, recorded decision, reports and share links.',
          <>
            You can delete your account in Settings or{' '}
            <a href={getSitePath(siteConfig, '/delete-account')}>on this site</a>. You lose access
            at once, and all your records are removed within 30 days, usually within minutes. We
            cancel a Google Play subscription for you. An App Store subscription can be cancelled
            only by you.
          </>,
          'Depending on where you live, you may also have the right to correct your data, object to its use or complain to a data protection authority.',
        ],
      },
    ],
  });
}
