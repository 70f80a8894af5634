import { useEffect, useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { listRestorePoints } from '../restorePoints';

/** Returns `{ restorePoints, hasFailed }`. `restorePoints` is null until they are listed. */
export function useRestorePoints() {
  const { files } = useServices();
  const [result, setResult] = useState({ restorePoints: null, hasFailed: false });

  useEffect(() => {
    listRestorePoints(files).then(
      (restorePoints) => setResult({ restorePoints, hasFailed: false }),
      () => setResult({ restorePoints: null, hasFailed: true }),
    );
  }, [files]);

  return result;
}
