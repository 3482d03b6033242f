import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';

import { TroubleScreen } from './trouble-screen';
import { useWords } from '../i18n/use-words';

export function NotFoundScreen() {
  const { t } = useWords();
  return (
    <TroubleScreen
      icon={Signpost}
      title={t('recovery.notFound.title')}
      text={t('recovery.notFound.text')}
      way={{ label: t('recovery.notFound.way'), onPress: () => router.replace('/') }}
    />
  );
}
