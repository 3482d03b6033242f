import DatabaseZap from 'lucide-react-native/icons/database-zap';

import type { QueryResult } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { EmptyState, Loading } from '../ui/empty-state';

/** Stands in for a query's answer: a spinner, or its failure with a way to try again. */
export function Awaited({ failed, retry }: Omit<QueryResult<unknown>, 'found'>) {
  const { t } = useWords();
  if (!failed) return <Loading />;
  return (
    <EmptyState
      icon={DatabaseZap}
      title={t('recovery.storageFailed.title')}
      text={t('recovery.crash.text')}
    >
      <Button testID="read-again" label={t('common.tryAgain')} onPress={retry} />
    </EmptyState>
  );
}
