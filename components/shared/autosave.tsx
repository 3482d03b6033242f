import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useState } from 'react';

import { useWords } from '../i18n/use-words';
import { useLiveRegion } from '../ui/announce';
import { Button } from '../ui/button';
import { Toggle } from '../ui/toggle';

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

/** A switch that is stored as it is thrown. */
export function SavedToggle({
  save,
  ...toggle
}: {
  testID: string;
  label: string;
  value: boolean;
  save: (value: boolean) => Promise<{ ok: boolean }>;
}) {
  const autosave = useAutosave(save);
  return (
    <>
      <Toggle {...toggle} onChange={autosave.save} />
      <RetryButton {...autosave} />
    </>
  );
}
