import { withId } from '@/store/model/materials';
import {
  NEW_CONVERTER,
  type ImportAnswers,
  type ImportPreview,
} from '@/store/state/history-actions';
import { useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { Notice } from '../ui/notice';
import { Picker } from '../ui/picker';
import { Toggle } from '../ui/toggle';

interface Props {
  preview: ImportPreview;
  onChange: (answers: Partial<ImportAnswers>) => void;
}

/** Which converter a file's heats go to, and whether they are new enough to teach it. */
export function WhoseHeats({ preview: { inFile, parts, answers }, onChange }: Props) {
  const { t } = useWords();
  const converters = useApp((state) => state.header.converters);
  const old = parts.filter((part) => part.beforeRestart).flatMap((part) => part.heats);
  const options = [
    ...converters.map(({ id, name }) => ({ value: id, label: name })),
    { value: NEW_CONVERTER, label: t('history.newConverter') },
  ];
  return (
    <>
      {Math.max(converters.length, inFile.length) > 1 || !withId(converters, inFile[0]?.converterId)
        ? inFile.map(({ converterName: name, converterId }, i) => (
            <Picker
              key={name}
              labelled
              testID={`import-converter-${i}`}
              label={name ? t('history.converterNamed', { name }) : t('history.converterOfAll')}
              options={options}
              value={withId(converters, converterId)?.id ?? NEW_CONVERTER}
              onChange={(id) => onChange({ converters: new Map(answers.converters).set(name, id) })}
            />
          ))
        : null}
      {old.length > 0 && <Notice text={t('history.beforeRestart', { count: old.length })} />}
      {(answers.undatedAreNew || old.some(({ at }) => !at)) && (
        <Toggle
          testID="undated-are-new"
          label={t('history.undatedAreNew')}
          value={answers.undatedAreNew ?? false}
          onChange={(undatedAreNew) => onChange({ undatedAreNew })}
        />
      )}
    </>
  );
}
