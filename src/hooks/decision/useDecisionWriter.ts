import type { Council } from '@tercet/domain/council';
import type { DecisionRecord } from '@tercet/domain/decisionRecord';
import { AppError } from '../../errors/AppError';
import { writeDecisionRecord } from '../../services/decision/decisionRecords';
import { councilReceived } from '../../store/councilsSlice';
import { dispatchForUser } from '../../store/dispatchForUser';
import { useAppStore } from '../common/storeHooks';
import { useServices } from '../common/useServices';

export type DecisionWriter = (record: DecisionRecord | null) => Promise<void>;

/** Writes the council's record to the server, then to the lists. */
export function useDecisionWriter(council: Council | null): DecisionWriter {
  const { firebase } = useServices();
  const store = useAppStore();
  return async (decisionRecord) => {
    if (council === null) throw new AppError('council_not_found');
    await writeDecisionRecord(firebase, council.id, decisionRecord);
    dispatchForUser(
      { store, userId: council.userId },
      councilReceived({ ...council, decisionRecord }),
    );
  };
}
