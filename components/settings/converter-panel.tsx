import { useState } from 'react';

import { numberProblem, parseNumber } from '@/store/formats/numbers';
import { basicSettingsOf, SETTING_LIMITS, type BasicSetting } from '@/store/logbook/basic-settings';
import { within } from '@/store/model/range';
import { useActions, useApp } from '@/store/state/hooks';

import { allowedText } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import { RetryButton, useAutosave } from '../shared/autosave';
import { NumberField } from '../shared/number-field';
import { useNamed } from '../shared/use-named';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Columns } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

function SettingField({ setting }: { setting: BasicSetting }) {
  const words = useWords();
  const { changeBasicSetting } = useActions();
  const stored = useApp((state) => basicSettingsOf(state.header)[setting]);
  const [edit, setEdit] = useState<{ text: string; before: number } | null>(null);
  const autosave = useAutosave((value: number) => changeBasicSetting(setting, value));
  const range = SETTING_LIMITS[setting];
  const problem = edit && numberProblem(edit.text, range);

  /** 6000 passes through a valid 600 as it is typed, so an invalid text puts the old value back. */
  function type(text: string) {
    const before = edit?.before ?? stored;
    const value = parseNumber(text);
    setEdit({ text, before });
    autosave.save(within(value, range) ? value : before);
  }

  return (
    <>
      <NumberField
        field={setting}
        inputMode="decimal"
        value={edit?.text ?? words.f.number(stored)}
        hint={allowedText(words, setting, range)}
        problem={problem}
        onChange={type}
        onLeave={() => edit && !problem && setEdit({ ...edit, before: parseNumber(edit.text) })}
      />
      {problem && (
        <Hint>
          {words.t('settings.stillInUse', { value: words.f.amount(setting, edit.before) })}
        </Hint>
      )}
      <RetryButton {...autosave} />
    </>
  );
}

export function ConverterPanel() {
  const { t } = useWords();
  const { cramped } = useLayout();
  return (
    <Panel title={useNamed(t('plant.converters.one'))} fill>
      <Columns count={cramped ? 1 : 2} gap="s">
        {(Object.keys(SETTING_LIMITS) as BasicSetting[]).map((setting) => (
          <SettingField key={setting} setting={setting} />
        ))}
      </Columns>
      <Hint>{t('settings.alphaText')}</Hint>
    </Panel>
  );
}
