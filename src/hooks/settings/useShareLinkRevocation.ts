import { useEffect, useState } from 'react';
import { showToast } from '../../errors/toasts';
import { callFunction } from '../../services/firebase/callFunction';
import { watchActiveShareLinks } from '../../services/sharing/shareLinks';
import type { ConfirmedAction } from '../../types/confirmation';
import { useConfirmedAction } from '../common/useConfirmedAction';
import { useIsOffline } from '../common/useIsOffline';
import { useServices } from '../common/useServices';
import { useUserId } from '../session/useUserId';

interface ShareLinkRevocation extends ConfirmedAction {
  /** Null until the server has answered, and while offline. */
  activeLinkCount: number | null;
}

export function useShareLinkRevocation(): ShareLinkRevocation {
  const { firebase } = useServices();
  const userId = useUserId();
  const isOffline = useIsOffline();
  const [lastLinkCount, setLastLinkCount] = useState<number | null>(null);
  const activeLinkCount = isOffline ? null : lastLinkCount;
  const revocation = useConfirmedAction(
    () => callFunction(firebase, 'revokeShareLinks', {}),
    'All share links were revoked.',
  );

  useEffect(
    () => watchActiveShareLinks(firebase, { userId }, setLastLinkCount),
    [firebase, userId],
  );

  function requestConfirmation(): void {
    if (activeLinkCount === 0) showToast('info', 'You have no active share links.');
    else revocation.requestConfirmation();
  }

  return { activeLinkCount, requestConfirmation, sheet: revocation.sheet };
}
