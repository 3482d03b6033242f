import { LANGUAGES } from '@/store/logbook/settings';
import { useActions } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { WORDS } from '../i18n/words';
import { RetryButton, useAutosave } from '../shared/autosave';
import { Panel } from '../ui/panel';
import { Segmented } from '../ui/segmented';

export function LanguagePanel() {
  const { t, language } = useWords();
  const autosave = useAutosave(useActions().changeSettings);
  return (
    <Panel title={t('settings.language')} fill>
      <Segmented
        testID="language"
        label={t('settings.language')}
        options={LANGUAGES}
        labelOf={(option) => WORDS[option].t('common.languageName')}
        value={language}
        onChange={(chosen) => autosave.save({ language: chosen })}
      />
      <RetryButton {...autosave} />
    </Panel>
  );
}
