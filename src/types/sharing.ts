import type { RefObject } from 'react';
import type { View } from 'react-native';

interface LinkAction {
  run: () => void;
  isPending: boolean;
}

/** What `useVerdictSharing` gives `ShareVerdictSheet`. */
export interface SharingControls {
  isVisible: boolean;
  isOffline: boolean;
  hasActiveLink: boolean;
  shareLink: LinkAction;
  copyLink: LinkAction;
  revokeLink: LinkAction;
  isSharingPicture: boolean;
  onSharePicture: (pictureRef: RefObject<View | null>) => void;
  onClose: () => void;
}
