import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';

import { NO_FILTER } from '@/store/state/app-state';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { useNamed } from '../shared/use-named';
import { Button } from '../ui/button';
import { Grid } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

export function MainActions() {
  const { t } = useWords();
  const { tablet } = useLayout();
  const { filterList } = useActions();
  const waiting = useApp((state) => state.overview.waiting);

  function showWaiting() {
    filterList({ ...NO_FILTER, status: 'predicted' });
    router.navigate('/heats');
  }

  return (
    <Grid cell={160}>
      <Button
        testID="new-heat"
        kind="primary"
        large
        icon={Plus}
        label={useNamed(t('start.newHeat'))}
        onPress={() => router.navigate('/setup')}
      />
      <Button
        testID="awaiting"
        large
        icon={tablet ? Clock : undefined}
        label={t('start.awaiting', { waiting })}
        onPress={showWaiting}
      />
    </Grid>
  );
}
