import type { SiteConfig } from '../../siteConfig';
import type { Page } from '../page';
import { buildLegalPage, type LegalSection } from './legalPage';

const TERMS: LegalSection[] = [
  {
    title: 'What a verdict is',
    paragraphs: [
      'Verdicts are written by AI and can be wrong, incomplete or out of date. They are not professional financial, legal or medical advice. Check what matters with a qualified person. The decision is always yours.',
      'The consensus score shows how closely the advisors agree. It doesn’t show how likely they are to be right.',
      'Tercet is not an emergency service. If you or someone else is in danger, call your local emergency number.',
    ],
  },
  {
    title: 'Your account and content',
    paragraphs: [
      'You sign in with a code sent to your e-mail address, so keep that mailbox secure.',
      'Your questions, options and recorded decisions stay yours. You allow us to store them, and to send your questions and options to the AI providers, as the Privacy Policy describes. You may use, export and share your verdicts, and you are responsible for what you share.',
    ],
  },
  {
    title: 'Fair use',
    paragraphs: [
      'Don’t use Tercet to break the law, harm others, get around its limits or disrupt the service. We may suspend an account that does. If a verdict is harmful, offensive or inaccurate, please report it from the app.',
    ],
  },
  {
    title: 'Free plan and Tercet Pro',
    paragraphs: [
      'The free plan includes a number of verdicts each calendar month, shown in the app. A question that ends without a verdict doesn’t count. Pro has no monthly limit, and has a daily fair-use limit. Limits reset at midnight UTC.',
      'Pro is a monthly subscription sold through the App Store and Google Play. The price and any free trial are shown before you subscribe. A trial turns into a paid subscription, and a subscription renews each month, unless you cancel at least 24 hours before the period ends.',
      'Cancel in your store’s subscription settings. You keep Pro until the end of the period. The store handles refunds under its own rules.',
    ],
  },
  {
    title: 'Leaving',
    paragraphs: [
      'You can delete your account at any time. We then cancel a Google Play subscription for you. Deleting your account or the app does not cancel an App Store subscription: cancel it with Apple to stop being charged.',
    ],
  },
  {
    title: 'Our responsibility',
    paragraphs: [
      'Tercet is provided as is. It depends on outside AI providers, so it may be unavailable at times and the models may change. As far as the law allows, we are not liable for decisions based on a verdict. Nothing here limits rights that the law gives you as a consumer.',
      'When these terms change, we update this page and its date.',
    ],
  },
];

export function buildTermsPage(siteConfig: SiteConfig): Page {
  const agreement = `Tercet is run by ${siteConfig.operatorName}. By using it you accept these terms. You must be 18 or older.`;
  return buildLegalPage(siteConfig, {
    title: 'Terms of Use',
    updatedOn: 'January 10, 2027',
    sections: [{ title: 'The agreement', paragraphs: [agreement] }, ...TERMS],
  });
}
