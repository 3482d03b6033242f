import { useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { ProgressBar } from '../ui/progress-bar';

/** The progress of the export, import or restore that is running, if one is. */
export function LongTask() {
  const { t } = useWords();
  const progress = useApp((state) => state.progress);
  return progress && <ProgressBar label={t(`progress.${progress.task}`)} share={progress.share} />;
}
