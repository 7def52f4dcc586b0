import type { Council } from '@tercet/domain/council';
import { useCallback, useState } from 'react';
import { showToast } from '../../errors/toasts';
import { deleteCouncil } from '../../services/history/deleteCouncil';
import { councilRemoved } from '../../store/councilsSlice';
import { useAppDispatch } from '../common/storeHooks';
import { useServerAction } from '../common/useServerAction';
import { useServices } from '../common/useServices';

interface CouncilDeletion {
  requestDeletion: (council: Council) => void;
  deleteCouncilSheet: {
    council: Council | null;
    isVisible: boolean;
    isPending: boolean;
    onConfirm: () => void;
    onClose: () => void;
  };
}

export function useCouncilDeletion(onDeleted?: () => void): CouncilDeletion {
  const { firebase } = useServices();
  const dispatch = useAppDispatch();
  // The council outlasts `isVisible`, so that the sheet keeps its text while it fades out.
  const [council, setCouncil] = useState<Council | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const deletion = useServerAction(async () => {
    if (council === null) return;
    await deleteCouncil(firebase, council.id);
    setIsVisible(false);
    onDeleted?.();
    dispatch(councilRemoved(council.id));
    showToast('success', 'Council deleted.');
  });

  const requestDeletion = useCallback((requestedCouncil: Council) => {
    setCouncil(requestedCouncil);
    setIsVisible(true);
  }, []);

  return {
    requestDeletion,
    deleteCouncilSheet: {
      council,
      isVisible,
      isPending: deletion.isPending,
      onConfirm: () => deletion.run(),
      onClose: () => setIsVisible(false),
    },
  };
}
