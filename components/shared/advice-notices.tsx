import type { Assessment } from '@/store/logbook/new-heat';
import { tonnesOf } from '@/store/model/charge';
import { knows } from '@/store/model/models';
import { round } from '@/store/model/precision';

import { useWords } from '../i18n/use-words';
import { Notice } from '../ui/notice';

/** What the figures alone would not tell. */
export function AdviceNotices({
  plan,
  conditions,
  outlook,
  advice: { shortfalls, oddBlow, suggestions, slagLimit },
}: Assessment) {
  const { t, f } = useWords();
  const ignored = plan.materials.some(
    (material) => tonnesOf(plan, material.id) > 0 && !knows(conditions, material),
  );
  const limits = shortfalls.map(
    ({ quantity, limit, nearest }) =>
      `${t(`unreachable.${limit}`)} ${t((suggestions.order ?? suggestions.all) ? 'unreachable.nearestAdvised' : 'unreachable.nearest', { nearest: f.amount(quantity, nearest) })}`,
  );
  return (
    <>
      {outlook.farFrom && (
        <Notice
          tone="warning"
          title={t('results.checkWeights')}
          text={t('results.farFrom', { range: f.range('t', outlook.farFrom) })}
        />
      )}
      {limits.length > 0 && (
        <Notice tone="warning" title={t('unreachable.title')} text={limits.join(' ')} />
      )}
      {slagLimit && (
        <Notice
          tone="warning"
          title={t(`slagLimit.${slagLimit}.title`)}
          text={t(`slagLimit.${slagLimit}.text`)}
        />
      )}
      {oddBlow && (
        <Notice
          tone="warning"
          title={t(`oddBlow.${oddBlow.kind}`)}
          text={t('oddBlow.needs', {
            grade: plan.grade.code,
            oxygen: f.amount('o2Volume', round(oddBlow.neededNm3, -1)),
          })}
        />
      )}
      {ignored && <Notice text={t('model.linear.ignores')} />}
    </>
  );
}
