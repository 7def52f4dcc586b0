import { DELETE_CONFIRMATION, requestSchemas } from '@tercet/domain/callables';
import * as z from 'zod';
import { deleteAccountByEmail } from '../../account/deleteAccount';
import { consumeSignInCode } from '../../auth/consumeSignInCode';
import { requestCode } from '../../auth/requestCode';
import { CallableError } from '../../callableError';
import { parseRequest } from '../../parseRequest';
import type { ServerContext } from '../../serverContext';
import type { Page } from '../page';
import { buildConfirmStepPage, buildDeletedPage, buildEmailStepPage } from './deleteAccountPages';
import { describeRefusal } from './describeRefusal';

const MAX_FIELD_LENGTH = 1000;

// A missing, repeated or oversized field counts as empty.
const fieldSchema = z.string().max(MAX_FIELD_LENGTH).trim().catch('');
const formSchema = z.object({
  intent: fieldSchema,
  email: fieldSchema,
  code: fieldSchema,
  confirmation: fieldSchema,
});

type DeletionForm = z.infer<typeof formSchema>;

async function sendCode(
  context: ServerContext,
  { email }: DeletionForm,
  clientIp: string,
): Promise<Page> {
  const siteConfig = context.getSiteConfig();
  try {
    await requestCode(context, parseRequest(requestSchemas.requestCode, { email }), clientIp);
    return buildConfirmStepPage(siteConfig, { email });
  } catch (error) {
    const message = describeRefusal(error);
    const hasRecentCode = error instanceof CallableError && error.reason === 'resend_too_soon';
    return hasRecentCode
      ? buildConfirmStepPage(siteConfig, { email, notice: message })
      : buildEmailStepPage(siteConfig, { email, errors: { email: message } });
  }
}

async function confirmDeletion(context: ServerContext, form: DeletionForm): Promise<Page> {
  const siteConfig = context.getSiteConfig();
  // Checked first, so that a typo here does not use up the code.
  if (form.confirmation !== DELETE_CONFIRMATION) {
    const errors = { confirmation: `Type ${DELETE_CONFIRMATION} in capital letters.` };
    return buildConfirmStepPage(siteConfig, { ...form, errors });
  }
  try {
    const credentials = parseRequest(requestSchemas.verifyCode, form);
    await consumeSignInCode(context, credentials);
    await deleteAccountByEmail(context, credentials.email);
    return buildDeletedPage(siteConfig);
  } catch (error) {
    return buildConfirmStepPage(siteConfig, { ...form, errors: { code: describeRefusal(error) } });
  }
}

/** The code and the confirmation arrive in one request, so the flow needs no session or cookie. */
export function submitDeletionForm(
  context: ServerContext,
  body: unknown,
  clientIp: string,
): Promise<Page> {
  const form = formSchema.safeParse(body).data ?? formSchema.parse({});
  return form.intent === 'delete'
    ? confirmDeletion(context, form)
    : sendCode(context, form, clientIp);
}
