import { FUNCTIONS_REGION, requestSchemas as schemas } from '@tercet/domain/callables';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteAccount, finishAccountDeletions } from './account/deleteAccount';
import { exportUserData } from './account/exportUserData';
import { requestCode } from './auth/requestCode';
import { verifyCode } from './auth/verifyCode';
import { refreshSubscriptions } from './billing/refreshSubscriptions';
import { syncEntitlement } from './billing/syncEntitlement';
import { cancelCouncil } from './councils/cancelCouncil';
import { declareCouncilTrigger, type RunSupervisor } from './councils/declareCouncilTrigger';
import { deleteCouncil } from './councils/deleteCouncil';
import { expireCouncils } from './councils/expireCouncils';
import { skipPendingAdvisor } from './councils/skipPendingAdvisor';
import { startCouncil } from './councils/startCouncil';
import { declarePublicCallable, declareSignedInCallable } from './declareCallable';
import { reportVerdict } from './reports/reportVerdict';
import type { ServerContext } from './serverContext';
import { createShareLink } from './sharing/createShareLink';
import { getShared } from './sharing/getShared';
import { revokeShareLinks } from './sharing/revokeShareLinks';
import { servePublicPage } from './web/servePublicPage';

type Secrets = NonNullable<GlobalOptions['secrets']>;

export interface ServerDependencies {
  context: ServerContext;
  /** Each function is bound only to the groups that it reads. */
  secrets: { signIn: Secrets; models: Secrets; billing: Secrets };
  superviseRun: RunSupervisor;
}

export function createFunctions({
  context,
  secrets,
  superviseRun,
}: ServerDependencies): Record<string, unknown> {
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB' });
  const { signIn, models, billing } = secrets;
  const deletionOptions = { secrets: [...signIn, ...billing], timeoutSeconds: 540 };

  return {
    requestCode: declarePublicCallable(context, schemas.requestCode, requestCode, {
      secrets: signIn,
    }),
    verifyCode: declarePublicCallable(context, schemas.verifyCode, verifyCode, { secrets: signIn }),
    getShared: declarePublicCallable(context, schemas.getShared, getShared),

    // Over the quota, `startCouncil` screens the question and re-reads an ended subscription.
    startCouncil: declareSignedInCallable(context, schemas.startCouncil, startCouncil, {
      secrets: [...models, ...billing],
    }),
    cancelCouncil: declareSignedInCallable(context, schemas.cancelCouncil, cancelCouncil),
    skipPendingAdvisor: declareSignedInCallable(
      context,
      schemas.skipPendingAdvisor,
      skipPendingAdvisor,
    ),
    deleteCouncil: declareSignedInCallable(context, schemas.deleteCouncil, deleteCouncil),
    createShareLink: declareSignedInCallable(context, schemas.createShareLink, createShareLink),
    revokeShareLinks: declareSignedInCallable(context, schemas.revokeShareLinks, revokeShareLinks),
    syncEntitlement: declareSignedInCallable(context, schemas.syncEntitlement, syncEntitlement, {
      secrets: billing,
    }),
    reportVerdict: declareSignedInCallable(context, schemas.reportVerdict, reportVerdict),
    exportUserData: declareSignedInCallable(context, schemas.exportUserData, exportUserData),
    deleteAccount: declareSignedInCallable(
      context,
      schemas.deleteAccount,
      deleteAccount,
      deletionOptions,
    ),

    servePublicPage: onRequest(deletionOptions, (request, response) =>
      servePublicPage(context, request, response),
    ),

    runCouncil: declareCouncilTrigger(context, superviseRun, models),

    expireCouncils: onSchedule('every 1 minutes', () => expireCouncils(context)),
    finishAccountDeletions: onSchedule({ schedule: 'every 15 minutes', ...deletionOptions }, () =>
      finishAccountDeletions(context),
    ),
    refreshSubscriptions: onSchedule(
      { schedule: 'every 60 minutes', secrets: billing, timeoutSeconds: 540 },
      () => refreshSubscriptions(context),
    ),
  };
}
