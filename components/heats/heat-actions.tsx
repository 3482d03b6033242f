import Pencil from 'lucide-react-native/icons/pencil';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';

import type { Heat } from '@/store/logbook/heat';
import { inWindow } from '@/store/model/grades';

import { openForm } from './heat-form';
import { useIsClosed } from './use-heat';
import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { Hint } from '../ui/hint';
import { Grid } from '../ui/stack';

export function HeatActions({ heat }: { heat: Heat }) {
  const { t } = useWords();
  const closed = useIsClosed(heat);
  const open = (form: 'measure' | 'reading') => () => openForm(heat, form);
  const done = heat.measurement && inWindow(heat.grade, heat.measurement);
  if (closed) return <Hint>{t('measure.closed')}</Hint>;
  return (
    <Grid cell={220} gap="s">
      {heat.measurement ? (
        <Button
          testID="correct-measurement"
          icon={Pencil}
          label={t('measure.correct')}
          onPress={open('measure')}
        />
      ) : (
        <Button
          testID="enter-measurement"
          kind="primary"
          icon={Thermometer}
          label={t('measure.enter')}
          onPress={open('measure')}
        />
      )}
      {!done && (
        <Button
          testID="enter-reading"
          icon={Wind}
          label={t('finish.reading')}
          onPress={open('reading')}
        />
      )}
    </Grid>
  );
}
