import { useEffect } from 'react';
import { selectSyncRetryCount } from '../../store/councilsSlice';
import { startCouncilSync } from '../../store/councilSync';
import { useAppSelector } from '../common/storeHooks';
import { useHistoryContext } from './useHistoryContext';

/** Keeps the newest councils in the store and on the device while a user is signed in. */
export function useCouncilSync(): void {
  const context = useHistoryContext();
  const retryCount = useAppSelector(selectSyncRetryCount);
  useEffect(() => startCouncilSync(context), [context, retryCount]);
}
