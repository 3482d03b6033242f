import { beyond, OUTLIER_LIMIT } from '@/store/learning/bias';
import type { Bath } from '@/store/model/quantities';

import type { Words } from '../i18n/words';

/** Says which model error is past its limit, and what that limit is. */
export const outlierCause = ({ t, f }: Words, error: Bath): string =>
  beyond(error, OUTLIER_LIMIT)
    .map((quantity) =>
      t(`outlier.${quantity}`, {
        error: f.change(quantity, error[quantity]),
        limit: f.amount(quantity, OUTLIER_LIMIT[quantity]),
      }),
    )
    .join(' ');
