import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';

import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

export function NoHeats() {
  const { t } = useWords();
  return (
    <EmptyState icon={Flame} title={t('start.empty')} text={t('start.emptyText')}>
      <Button kind="tinted" label={t('start.first')} onPress={() => router.navigate('/setup')} />
    </EmptyState>
  );
}
