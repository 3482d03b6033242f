import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { chargeTonnes } from '@/store/model/charge';
import { gradeWindow } from '@/store/model/grades';
import type { HeatPlan } from '@/store/model/heat-plan';
import { basicityRange, type Plant } from '@/store/model/plant';
import { round } from '@/store/model/precision';
import type { Warning } from '@/store/model/warnings';

import { useWords } from '../i18n/use-words';
import { Hint } from '../ui/hint';
import { Icon } from '../ui/icon';
import { Notice, TONE_ICONS } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { RADIUS, space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';

export function warningTone(warning: Warning, quiet: Warning[]) {
  if (quiet.includes(warning)) return 'muted';
  return warning === 'overload' ? 'danger' : 'warning';
}

export const alarmsFirst = (warnings: Warning[], quiet: Warning[]) =>
  sortBy(warnings, (warning) => quiet.includes(warning));

interface Props {
  warnings: Warning[];
  quiet?: Warning[];
  estimates: { endP?: number | null; endS: number };
  plan: HeatPlan;
  plant: Plant;
  /** With more chips than this, all but the worst show their names alone, so that all stay in view. */
  mostExplained?: number;
}

/** Each chip says in a few words what is wrong. A tap opens what to do about it. */
export function WarningChips({
  warnings: all,
  quiet = [],
  estimates,
  plan,
  plant,
  mostExplained = Infinity,
}: Props) {
  const styles = useStyles();
  const { t, f } = useWords();
  const [explaining, setExplaining] = useState(false);
  const { grade } = plan;
  const warnings = alarmsFirst(all, quiet);
  const figures = {
    excess: f.amount('mass', chargeTonnes(plan) - plant.capacity),
    tMin: f.amount('t', grade.tMin),
    tMax: f.amount('t', grade.tMax),
    window: f.range('c', gradeWindow(plan.grade).c),
    basicity: f.range('basicity', basicityRange(plant, grade)),
    sulphur: f.amount('hmS', round(estimates.endS, 4)),
    phosphorus: f.amount('p', estimates.endP ?? undefined),
    pMax: f.amount('p', grade.pMax),
    sMax: f.amount('c', grade.sMax),
  };

  return (
    <Row wrap gap="xs" align="stretch">
      {warnings.map((warning, i) => {
        const tone = warningTone(warning, quiet);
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
              tone={warningTone(warning, quiet)}
              title={t(`warning.${warning}.name`)}
              text={t(`warning.${warning}.long`, figures)}
            />
          ))}
          {quiet.length > 0 && <Hint>{t('results.quiet')}</Hint>}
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
  muted: { backgroundColor: colours.band },
  warning: { backgroundColor: colours.warningTint },
  danger: { backgroundColor: colours.dangerTint },
}));
