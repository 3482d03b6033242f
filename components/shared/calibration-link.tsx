import Crosshair from 'lucide-react-native/icons/crosshair';

import { choiceOf } from '@/store/logbook/header';
import { useApp } from '@/store/state/hooks';

import { modelName } from './model-name';
import { useWords } from '../i18n/use-words';
import { LinkRow } from '../ui/link-row';

export function CalibrationLink() {
  const words = useWords();
  const name = useApp((state) => modelName(words, choiceOf(state.header)));
  return (
    <LinkRow
      testID="open-calibration"
      href="/calibration"
      icon={Crosshair}
      title={words.t('nav.calibration')}
      text={name}
    />
  );
}
