import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from './storeHooks';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
