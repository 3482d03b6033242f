import { router } from 'expo-router';

import { useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

export function DamageNotice() {
  const { t } = useWords();
  const damaged = useApp((state) => state.unreadableKeys.length > 0);
  return (
    damaged && (
      <Notice tone="danger" title={t('recovery.unreadable')} text={t('recovery.carryOn')}>
        <Button
          testID="open-recovery"
          label={t('recovery.open')}
          onPress={() => router.navigate('/recovery')}
        />
      </Notice>
    )
  );
}
