import { useEffect, useState } from 'react';

import { unmappedFields, type Mapping } from '@/store/formats/csv/mapping';
import type { ImportPreview, OpenLog } from '@/store/state/history-actions';
import { useActions } from '@/store/state/hooks';

const SUPERSEDED = new Error('The mapping has changed');

/** What the log gives under this mapping: null, with the share that is read, until it is known. */
export function usePreview(log: OpenLog, mapping: Mapping) {
  const { previewImport } = useActions();
  const [read, setRead] = useState<{ mapping: Mapping; preview: ImportPreview } | null>(null);
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    if (unmappedFields(mapping).length > 0) return;
    let current = true;
    function progress(share: number) {
      if (!current) throw SUPERSEDED;
      setPercent(Math.floor(100 * share));
    }
    previewImport(log, mapping, progress).then(
      (preview) => current && setRead({ mapping, preview }),
      (error: unknown) => {
        if (error !== SUPERSEDED) throw error;
      },
    );
    return () => {
      current = false;
    };
  }, [previewImport, log, mapping]);

  return { preview: read?.mapping === mapping ? read.preview : null, share: percent / 100 };
}
