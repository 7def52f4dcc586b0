import { useNavigation } from '@react-navigation/native';
import { isVerdictStatus, type Council } from '@tercet/domain/council';
import { useCallback } from 'react';
import type { RootNavigation } from '../../navigation/routes';

export function useOpenCouncil(): (council: Council) => void {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(
    ({ id, status }) =>
      navigation.navigate(isVerdictStatus(status) ? 'Verdict' : 'Running', { councilId: id }),
    [navigation],
  );
}
