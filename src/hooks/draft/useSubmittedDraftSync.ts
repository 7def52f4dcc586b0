import { isActiveStatus, isVerdictStatus } from '@tercet/domain/council';
import { useEffect } from 'react';
import { selectCouncilById } from '../../store/councilsSlice';
import { selectSubmittedCouncilId, submittedCouncilEnded } from '../../store/draftSlice';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';

/** Returns the submitted question to the composer when its council ends without a verdict. */
export function useSubmittedDraftSync(): void {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => {
    const councilId = selectSubmittedCouncilId(state);
    return councilId === null ? undefined : selectCouncilById(state, councilId)?.status;
  });

  useEffect(() => {
    if (status && !isActiveStatus(status)) {
      dispatch(submittedCouncilEnded({ hasVerdict: isVerdictStatus(status) }));
    }
  }, [dispatch, status]);
}
