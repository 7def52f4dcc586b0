import { callFunction } from '../../services/firebase/callFunction';
import { useServerAction, type ServerAction } from '../common/useServerAction';
import { useServices } from '../common/useServices';

/** Needs no confirmation: it uses no question, and the draft returns to Home. */
export function useCouncilCancellation(councilId: string): ServerAction<[]> {
  const { firebase } = useServices();
  return useServerAction(() => callFunction(firebase, 'cancelCouncil', { councilId }));
}
