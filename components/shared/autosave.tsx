import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useRef, useState } from 'react';

import { useWords } from '../i18n/use-words';
import { useLiveRegion } from '../ui/announce';
import { Button } from '../ui/button';

/** Stores each value as it is given. Of those that come during a slow write, only the last follows. */
export function useAutosave<Value>(store: (value: Value) => Promise<{ ok: boolean }>) {
  const [failed, setFailed] = useState(false);
  const latest = useRef<{ value: Value } | null>(null);
  const writing = useRef(false);

  async function retry() {
    const attempt = latest.current;
    if (writing.current || !attempt) return;
    writing.current = true;
    const { ok } = await store(attempt.value).finally(() => (writing.current = false));
    setFailed(!ok);
    if (latest.current !== attempt) await retry();
  }

  function save(value: Value) {
    latest.current = { value };
    void retry();
  }

  return { save, failed, retry };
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
