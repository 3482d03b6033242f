import type { Alloy } from '@/store/model/tap/alloys';
import { useActions } from '@/store/state/hooks';

import { SavedToggle } from './autosave';
import { useWords } from '../i18n/use-words';

export function StockToggle({ alloy: { id, outOfStock } }: { alloy: Alloy }) {
  const { t } = useWords();
  const { stockAlloy } = useActions();
  return (
    <SavedToggle
      testID={`in-stock-${id}`}
      label={t('tap.inStock')}
      value={!outOfStock}
      save={(value) => stockAlloy(id, value)}
    />
  );
}
