import { useState } from 'react';

import { chargeTonnes } from '@/store/model/charge';
import { gradeWindow } from '@/store/model/grades';
import type { HeatPlan } from '@/store/model/heat-plan';
import type { Plant } from '@/store/model/plant';
import { BASICITY_RANGE, endSulphurPct, type Warning } from '@/store/model/warnings';

import { useWords } from '../i18n/use-words';
import { Icon } from '../ui/icon';
import { Notice, TONE_ICONS } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { RADIUS, space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';

export const warningTone = (warning: Warning) => (warning === 'overload' ? 'danger' : 'warning');

interface Props {
  warnings: Warning[];
  plan: HeatPlan;
  plant: Plant;
  /** With more chips than this, all but the worst show their names alone, so that all stay in view. */
  mostExplained?: number;
}

/** Each chip says in a few words what is wrong. A tap opens what to do about it. */
export function WarningChips({ warnings, plan, plant, mostExplained = Infinity }: Props) {
  const styles = useStyles();
  const { t, f } = useWords();
  const [explaining, setExplaining] = useState(false);
  const grade = plan.grade;
  const figures = {
    excess: f.amount('mass', chargeTonnes(plan) - plant.capacity),
    tMin: f.amount('t', grade.tMin),
    tMax: f.amount('t', grade.tMax),
    window: f.range('c', gradeWindow(plan.grade).c),
    basicity: f.range('basicity', BASICITY_RANGE),
    sulphur: f.amount('hmS', endSulphurPct(plan)),
    sMax: f.amount('c', grade.sMax),
  };

  return (
    <Row wrap gap="xs" align="stretch">
      {warnings.map((warning, i) => {
        const tone = warningTone(warning);
        return (
          <Touchable
            key={warning}
            testID={`warning-${warning}`}
            onPress={() => setExplaining(true)}
            style={[styles.chip, styles[tone]]}
          >
            <Icon shape={TONE_ICONS[tone]} tone={tone} size={18} />
            <Column gap="none" style={styles.words}>
              <Text variant="label" tone={tone}>
                {t(`warning.${warning}.name`)}
              </Text>
              {(i === 0 || warnings.length <= mostExplained) && (
                <Text variant="small">{t(`warning.${warning}.short`, figures)}</Text>
              )}
            </Column>
          </Touchable>
        );
      })}
      {explaining && (
        <Sheet title={t('results.warnings')} onClose={() => setExplaining(false)}>
          {warnings.map((warning) => (
            <Notice
              key={warning}
              tone={warningTone(warning)}
              title={t(`warning.${warning}.name`)}
              text={t(`warning.${warning}.long`, figures)}
            />
          ))}
        </Sheet>
      )}
    </Row>
  );
}

const useStyles = themed((colours) => ({
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.s,
    paddingHorizontal: space.s,
    borderRadius: RADIUS,
  },
  words: { flexShrink: 1 },
  warning: { backgroundColor: colours.warningTint },
  danger: { backgroundColor: colours.dangerTint },
}));
