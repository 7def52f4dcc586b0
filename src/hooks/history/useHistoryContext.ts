import { useMemo } from 'react';
import type { HistoryContext } from '../../store/councilPaging';
import { useAppStore } from '../common/storeHooks';
import { useServices } from '../common/useServices';
import { useUserId } from '../session/useUserId';

export function useHistoryContext(): HistoryContext {
  const { firebase } = useServices();
  const store = useAppStore();
  const userId = useUserId();
  return useMemo(() => ({ firebase, store, userId }), [firebase, store, userId]);
}
