import SearchX from 'lucide-react-native/icons/search-x';

import { useWords } from '../i18n/use-words';
import { EmptyState } from '../ui/empty-state';
import { Scroller } from '../ui/scroller';

export function NoSuchHeat() {
  const { t } = useWords();
  return (
    <Scroller>
      <EmptyState icon={SearchX} title={t('refusal.noSuchHeat')} text={t('heat.missing')} />
    </Scroller>
  );
}
