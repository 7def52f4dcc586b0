import { useEffect, useRef, useState } from 'react';
import { buildDataExport } from '../../services/export/buildDataExport';
import { callFunction } from '../../services/firebase/callFunction';
import { useServerAction } from '../common/useServerAction';
import { useServices } from '../common/useServices';

const EXPORT_FILE_NAME = 'tercet-data.json';

interface DataExport {
  exportData: () => void;
  /** Between 0 and 1 while an export runs, and null otherwise. */
  progress: number | null;
}

export function useDataExport(): DataExport {
  const { firebase, shareSheet } = useServices();
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  // Settings unmounts at sign-out, and no file may be written after that.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const action = useServerAction(async () => {
    abortControllerRef.current = new AbortController();
    setProgress(0);
    const json = await buildDataExport({
      fetchPage: (cursor) => callFunction(firebase, 'exportUserData', { cursor }),
      onProgress: setProgress,
      signal: abortControllerRef.current.signal,
    });
    if (json !== null) await shareSheet.shareJson(EXPORT_FILE_NAME, json);
  });

  return { exportData: () => action.run(), progress: action.isPending ? progress : null };
}
