import compact from 'lodash/compact';
import pick from 'lodash/pick';

import { elementsShown, type Aim, type LadleAims } from '@/store/model/tap/aims';
import { LADLE_ELEMENTS, type Analysis, type LadleElement } from '@/store/model/tap/alloys';
import type { Mix } from '@/store/model/tap/mix';

import { NO_FIGURE, symbolOf } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import { Notice } from '../ui/notice';
import { Table } from '../ui/table';

const contentText = ({ f }: Words, pct: number | undefined) =>
  pct === undefined ? NO_FIGURE : f.number(pct, pct < 0.0995 ? 3 : 2);

function limitsOf(words: Words, { min, max }: Aim = {}): string {
  const [least, most] = [min, max].map((pct) => contentText(words, pct));
  if (min === undefined) return max === undefined ? NO_FIGURE : `≤\u00A0${most}`;
  return max === undefined ? `≥\u00A0${least}` : `${least}–\u200B${most}`;
}

/** The ladle's analysis against the grade's aims. */
export function LadleTable({
  aims,
  expected,
  found,
}: {
  aims: LadleAims;
  expected: Analysis;
  found?: Analysis;
}) {
  const words = useWords();
  const { t } = words;
  return (
    <Table
      testID="ladle"
      nameWidth={0.5}
      headings={compact([
        '%',
        found && t('heat.measured'),
        t('tap.expected'),
        !found && t('tap.part.aim'),
        t('tap.limits'),
      ])}
      rows={LADLE_ELEMENTS.filter((element) => element in expected).map((element) => ({
        cells: compact([
          symbolOf(element),
          found && contentText(words, found[element]),
          contentText(words, expected[element]),
          !found && contentText(words, aims[element]?.aim),
          limitsOf(words, aims[element]),
        ]),
      }))}
    />
  );
}

/** What a mix comes to, and where it falls short. */
export function MixOutcome({ aims, mix: { ladle, misses } }: { aims: LadleAims; mix: Mix }) {
  const words = useWords();
  const { t } = words;
  const missText = (element: LadleElement) =>
    t('tap.nearest', {
      element: symbolOf(element),
      nearest: contentText(words, ladle[element]),
      limits: limitsOf(words, aims[element]),
    });
  return (
    <>
      {misses.length > 0 && (
        <Notice tone="warning" title={t('tap.noMix')} text={misses.map(missText).join(' ')} />
      )}
      <LadleTable aims={aims} expected={pick(ladle, elementsShown(aims))} />
    </>
  );
}
