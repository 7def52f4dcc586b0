import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { showErrorToast, showToast } from '../../errors/toasts';
import { callFunction } from '../../services/firebase/callFunction';
import { capturePicture } from '../../services/sharing/capturePicture';
import { copyText } from '../../services/sharing/clipboard';
import { watchActiveShareLinks } from '../../services/sharing/shareLinks';
import type { SharingControls } from '../../types/sharing';
import { useIsOffline } from '../common/useIsOffline';
import { useServerAction } from '../common/useServerAction';
import { useServices } from '../common/useServices';
import { useUserId } from '../session/useUserId';

interface VerdictSharing {
  openShareSheet: () => void;
  shareVerdictSheet: SharingControls;
}

export function useVerdictSharing(councilId: string): VerdictSharing {
  const { firebase, shareSheet } = useServices();
  const userId = useUserId();
  const isOffline = useIsOffline();
  const [isVisible, setIsVisible] = useState(false);
  const [hasActiveLink, setHasActiveLink] = useState(false);
  const [isSharingPicture, setIsSharingPicture] = useState(false);

  useEffect(
    () =>
      watchActiveShareLinks(firebase, { userId, councilId }, (count) =>
        setHasActiveLink(count > 0),
      ),
    [firebase, userId, councilId],
  );

  async function requestLinkUrl(): Promise<string> {
    return (await callFunction(firebase, 'createShareLink', { councilId })).url;
  }

  const shareLink = useServerAction(async () => shareSheet.shareLink(await requestLinkUrl()));
  const copyLink = useServerAction(async () => {
    await copyText(await requestLinkUrl());
    showToast('success', 'Link copied.');
  });
  const revokeLink = useServerAction(async () => {
    await callFunction(firebase, 'revokeShareLinks', { councilId });
    showToast('success', 'Link revoked. It no longer opens.');
  });

  function sharePicture(pictureRef: RefObject<View | null>): void {
    setIsSharingPicture(true);
    capturePicture(pictureRef)
      .then(shareSheet.shareFile)
      .catch(showErrorToast)
      .finally(() => setIsSharingPicture(false));
  }

  return {
    openShareSheet: () => setIsVisible(true),
    shareVerdictSheet: {
      isVisible,
      isOffline,
      hasActiveLink,
      shareLink,
      copyLink,
      revokeLink,
      isSharingPicture,
      onSharePicture: sharePicture,
      onClose: () => setIsVisible(false),
    },
  };
}
