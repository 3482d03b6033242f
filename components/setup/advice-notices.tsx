import type { Assessment } from '@/store/logbook/new-heat';
import { MORE_ADDITIONS } from '@/store/model/charge';
import { round } from '@/store/model/precision';

import { useWords } from '../i18n/use-words';
import { Notice } from '../ui/notice';

/** What the figures alone would not tell. */
export function AdviceNotices({ plan, conditions, advice: { shortfalls, oddBlow } }: Assessment) {
  const { t, f } = useWords();
  const ignored = conditions.model === 'linear' && MORE_ADDITIONS.some((field) => plan[field] > 0);
  const limits = shortfalls.map(({ quantity, limit, nearest }) =>
    t(`unreachable.${limit}`, { nearest: f.amount(quantity, nearest) }),
  );
  return (
    <>
      {limits.length > 0 && (
        <Notice tone="warning" title={t('unreachable.title')} text={limits.join(' ')} />
      )}
      {oddBlow && (
        <Notice
          tone="warning"
          title={t(`oddBlow.${oddBlow.kind}`)}
          text={t('oddBlow.needs', {
            grade: plan.gradeCode,
            oxygen: f.amount('o2Volume', round(oddBlow.neededNm3, -1)),
          })}
        />
      )}
      {ignored && <Notice text={t('model.linear.ignores')} />}
    </>
  );
}
