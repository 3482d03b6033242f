import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useState } from 'react';

import { useWords } from '../i18n/use-words';
import { useLiveRegion } from '../ui/announce';
import { Button } from '../ui/button';

/** Stores each value as it is given, and remembers one that was refused. */
export function useAutosave<Value>(store: (value: Value) => Promise<{ ok: boolean }>) {
  const [unsaved, setUnsaved] = useState<{ value: Value } | null>(null);
  const save = (value: Value) =>
    void store(value).then(({ ok }) => setUnsaved(ok ? null : { value }));
  return { save, failed: unsaved !== null, retry: () => unsaved && save(unsaved.value) };
}

export function RetryButton({ failed, retry }: { failed: boolean; retry: () => void }) {
  const { t } = useWords();
  const live = useLiveRegion(failed && t('refusal.notSaved'), 'assertive');
  return (
    failed && (
      <Button
        kind="danger"
        icon={OctagonAlert}
        {...live}
        label={t('refusal.notSaved')}
        onPress={retry}
      />
    )
  );
}
