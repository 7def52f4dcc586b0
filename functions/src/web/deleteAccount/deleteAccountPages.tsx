/** @jsxImportSource preact */
import { DELETE_CONFIRMATION } from '@tercet/domain/callables';
import { SIGN_IN_CODE_LENGTH } from '@tercet/domain/limits';
import { getManageSubscriptionUrl } from '@tercet/domain/product';
import type { ComponentChildren, JSX } from 'preact';
import type { SiteConfig } from '../../siteConfig';
import { Notice } from '../components/Notice';
import type { Page } from '../page';
import { buildStatusPage } from '../pages/statusPage';
import { getSitePath } from '../siteLinks';
import { FORM_STYLES } from '../styles/pageStyles';
import { TextField } from './TextField';

export const DELETE_ACCOUNT_PATH = '/delete-account';

/** What the visitor typed, and what to tell them about it. */
export interface FormState {
  email?: string;
  code?: string;
  confirmation?: string;
  errors?: { email?: string; code?: string; confirmation?: string };
  notice?: string;
}

function AppStoreWarning({ siteConfig }: { siteConfig: SiteConfig }): JSX.Element {
  return (
    <Notice icon="warning" color="warning">
      Subscribed through the App Store? Deleting your account doesn’t stop Apple’s charges.{' '}
      <a href={getManageSubscriptionUrl('ios', siteConfig.applicationId)}>Cancel with Apple</a>{' '}
      first. We cancel a Google Play subscription for you.
    </Notice>
  );
}

function buildStepPage(stepNumber: number, state: FormState, content: ComponentChildren): Page {
  return {
    status: state.errors ? 400 : 200,
    title: 'Delete your account',
    styles: FORM_STYLES,
    header: (
      <div class="page-title">
        <h1 class="text-display">Delete your account</h1>
        <p class="text-small">Step {stepNumber} of 2</p>
      </div>
    ),
    content,
  };
}

export function buildEmailStepPage(siteConfig: SiteConfig, state: FormState = {}): Page {
  return buildStepPage(
    1,
    state,
    <form class="card form" method="post" action={getSitePath(siteConfig, DELETE_ACCOUNT_PATH)}>
      <p>
        This removes your account, councils, recorded decisions and share links for good. To keep a
        copy, export your data in the app’s Settings first.
      </p>
      <AppStoreWarning siteConfig={siteConfig} />
      <TextField
        label="The e-mail address you sign in with"
        name="email"
        type="email"
        autocomplete="email"
        placeholder="you@example.com"
        value={state.email}
        error={state.errors?.email}
      />
      <button class="button">Send code</button>
    </form>,
  );
}

export function buildConfirmStepPage(siteConfig: SiteConfig, state: FormState): Page {
  const formPath = getSitePath(siteConfig, DELETE_ACCOUNT_PATH);
  return buildStepPage(
    2,
    state,
    <form class="card form" method="post" action={formPath}>
      <input type="hidden" name="email" value={state.email} />
      <p class="secondary">
        We sent a code to <strong>{state.email}</strong>.
      </p>
      {state.notice && (
        <Notice icon="informationCircle" color="primary">
          {state.notice}
        </Notice>
      )}
      <TextField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        value={state.code}
        error={state.errors?.code}
      />
      <TextField
        label={`Type ${DELETE_CONFIRMATION} to confirm`}
        name="confirmation"
        autocapitalize="characters"
        autocomplete="off"
        value={state.confirmation}
        error={state.errors?.confirmation}
      />
      <AppStoreWarning siteConfig={siteConfig} />
      <button class="button danger" name="intent" value="delete">
        Delete my account
      </button>
      <div class="button-row">
        <button class="button outlined" formnovalidate>
          Send again
        </button>
        <a class="button outlined" href={formPath}>
          Change e-mail
        </a>
      </div>
    </form>,
  );
}

/** The same whether or not the address had an account. */
export function buildDeletedPage(siteConfig: SiteConfig): Page {
  return buildStatusPage({
    status: 200,
    icon: 'checkmarkCircle',
    title: 'Your account is deleted',
    text: 'If this address had a Tercet account, it’s closed, its share links no longer work, and its data is being erased. Remove the app from your devices to clear the verdicts saved there.',
    link: { href: getSitePath(siteConfig, '/'), label: 'Done' },
  });
}
