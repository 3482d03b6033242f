import Factory from 'lucide-react-native/icons/factory';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Mountain from 'lucide-react-native/icons/mountain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tags from 'lucide-react-native/icons/tags';

import { alloysInUse, materialsInUse, shownGrades } from '@/store/logbook/settings';
import { useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { CalibrationLink } from '../shared/calibration-link';
import { practiceText } from '../shared/plant-text';
import { LinkRow } from '../ui/link-row';
import { Column, Grid } from '../ui/stack';
import { Text } from '../ui/text';

export function PlantLinks() {
  const words = useWords();
  const { t } = words;
  const { converters, settings } = useApp((state) => state.header);
  const sections = [
    {
      name: 'converters',
      icon: Factory,
      text:
        converters.length > 1
          ? converters.map(({ name }) => name).join(', ')
          : t('plant.converters.summary'),
    },
    {
      name: 'grades',
      icon: Tags,
      text: t('plant.grades.summary', {
        shown: shownGrades(settings).length,
        own: settings.ownGrades.length,
      }),
    },
    {
      name: 'materials',
      icon: Mountain,
      text: t('plant.materials.summary', { used: materialsInUse(settings).length }),
    },
    {
      name: 'practice',
      icon: SlidersHorizontal,
      text: practiceText(words, settings.practice, settings.materials),
    },
    {
      name: 'alloys',
      icon: FlaskConical,
      text: settings.alloysAtTap
        ? t('plant.materials.summary', { used: alloysInUse(settings).length })
        : t('plant.off'),
    },
  ] as const;
  return (
    <Column gap="s">
      <Text variant="strong" heading={2}>
        {t('plant.title')}
      </Text>
      <Grid cell={250}>
        {sections.map(({ name, ...section }) => (
          <LinkRow
            key={name}
            testID={`open-${name}`}
            href={`/plant/${name}`}
            title={t(`plant.${name}.title`)}
            {...section}
          />
        ))}
        <CalibrationLink />
      </Grid>
    </Column>
  );
}
