import type { ModelChoice } from '@/store/model/models';

import type { Words } from '../i18n/words';

export const modelName = ({ t }: Words, { model, calibration }: ModelChoice): string =>
  t(calibration ? 'model.calibrated' : 'model.uncalibrated', { model: t(`model.${model}.name`) });
