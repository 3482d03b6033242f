import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { useActions, useApp, useQuery } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

const TROUBLES = ['storageFull', 'copyFailed', 'folderFailed'] as const;

export function TroubleNotices() {
  const { t } = useWords();
  const troubles = useApp((state) => state.troubles);
  return TROUBLES.filter((trouble) => troubles[trouble]).map((trouble) => (
    <Notice
      key={trouble}
      tone={trouble === 'storageFull' ? 'danger' : 'warning'}
      title={t(`trouble.${trouble}.title`)}
      text={t(`trouble.${trouble}.text`)}
    />
  ));
}

export function UpdateNotice() {
  const { t } = useWords();
  const { restartToUpdate } = useActions();
  return (
    useApp((state) => state.updateWaiting) && (
      <Notice title={t('release.waiting')} text={t('release.waitingText')}>
        <Button
          testID="restart-to-update"
          kind="tinted"
          icon={RefreshCw}
          label={t('release.restart')}
          onPress={() => void restartToUpdate()}
        />
      </Notice>
    )
  );
}

const alwaysKept = async () => true;

export function EvictionNotice() {
  const { t } = useWords();
  const { hosting } = useActions();
  const [asked, setAsked] = useState(false);
  const kept = useQuery(hosting?.keepsData ?? alwaysKept, asked, { keepLast: true }).found?.value;
  return (
    kept === false && (
      <Notice
        title={t('data.mayEvict')}
        text={t(asked ? 'data.stillMayEvict' : 'data.mayEvictText')}
      >
        {!asked && (
          <Button testID="keep-data" label={t('data.askToKeep')} onPress={() => setAsked(true)} />
        )}
      </Notice>
    )
  );
}
