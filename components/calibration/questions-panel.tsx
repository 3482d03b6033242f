import Check from 'lucide-react-native/icons/check';

import { meaningName } from '@/store/formats/log/headings';
import { constantProblem, lackingIn, withColumn } from '@/store/formats/log/mapping';
import { STANDARD_STOCK } from '@/store/formats/log/meanings';
import type { Question } from '@/store/formats/log/questions';
import { useApp } from '@/store/state/hooks';

import { ColumnPickers, type MappingProps } from './columns-panel';
import { questionText } from './import-text';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Column } from '../ui/stack';

/** One value for every heat, for each thing that the file has no column for. */
function Constants({ mapping, onChange }: MappingProps) {
  const { t, language } = useWords();
  return lackingIn(mapping).map((id) => (
    <NumberField
      key={id}
      field={id}
      inputMode="decimal"
      label={t('history.oneValue', { name: meaningName(id, STANDARD_STOCK, language) })}
      value={mapping.constants[id] ?? ''}
      problem={constantProblem(mapping, id)}
      onChange={(text) => onChange({ ...mapping, constants: { ...mapping.constants, [id]: text } })}
    />
  ));
}

/** Each question, with the controls that answer it. */
export function QuestionsPanel({ questions, ...props }: MappingProps & { questions: Question[] }) {
  const { table, mapping, onChange } = props;
  const words = useWords();
  const { t } = words;
  const stock = useApp((state) => state.header.settings);
  const meanings = lackingIn(mapping);
  const textOf = (question: Question) => questionText(words, question, table, mapping, stock);
  if (questions.length + meanings.length === 0) return null;

  function answerTo(column: number) {
    const { doubt, ...choice } = mapping.columns[column];
    return (
      <>
        <ColumnPickers {...props} column={column} prefix="answer-" />
        {doubt && (
          <Button
            testID={`confirm-column-${column}`}
            kind="tinted"
            icon={Check}
            label={t('history.asShown')}
            onPress={() => onChange(withColumn(mapping, column, choice))}
          />
        )}
      </>
    );
  }

  return (
    <Panel title={t('history.questions')} testID="import-questions">
      {questions.map(
        (question) =>
          'column' in question && (
            <Column key={question.column} gap="s">
              <Notice tone="warning" text={textOf(question)} />
              {answerTo(question.column)}
            </Column>
          ),
      )}
      {/* It stays once it is answered, so that no field moves while it is typed in. */}
      {meanings.length > 0 && (
        <Notice
          tone={questions.some(({ kind }) => kind === 'lacking') ? 'warning' : 'muted'}
          text={textOf({ kind: 'lacking', meanings })}
        />
      )}
      <Constants {...props} />
    </Panel>
  );
}
