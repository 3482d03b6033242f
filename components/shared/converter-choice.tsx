import { idsOf, withId } from '@/store/model/materials';
import { useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { Segmented } from '../ui/segmented';

interface Props {
  testID: string;
  /** An id, or `all`. */
  value: string;
  onChange: (value: string) => void;
  withAll?: boolean;
  stacked?: boolean;
}

/** Nothing, in a plant with one converter. */
export function ConverterChoice({ withAll, ...props }: Props) {
  const { t } = useWords();
  const converters = useApp((state) => state.header.converters);
  if (converters.length === 1) return null;
  return (
    <Segmented
      label={t('plant.converters.one')}
      options={[...(withAll ? ['all'] : []), ...idsOf(converters)]}
      labelOf={(id) => withId(converters, id)?.name ?? t('plant.converters.all')}
      {...props}
    />
  );
}
