import Check from 'lucide-react-native/icons/check';

import { chosenFor } from '@/store/formats/log/guess-columns';
import { meaningName } from '@/store/formats/log/headings';
import { constantProblem, lackingIn, withColumn } from '@/store/formats/log/mapping';
import { meaningsFor, STANDARD_STOCK } from '@/store/formats/log/meanings';
import type { Question } from '@/store/formats/log/questions';
import { withId } from '@/store/model/materials';
import { useApp } from '@/store/state/hooks';

import { ColumnPickers, type MappingProps } from './columns-panel';
import { columnName, questionText } from './import-text';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Picker } from '../ui/picker';
import { Column, Grid } from '../ui/stack';

/** For something that no column gives: the column after all, or one value for every heat. */
function Lacking({ id, table, mapping, onChange }: MappingProps & { id: string }) {
  const words = useWords();
  const { t, language } = words;
  const name = meaningName(id, STANDARD_STOCK, language);
  const unused = mapping.columns.flatMap(({ meaning }, column) =>
    meaning ? [] : { value: String(column), label: columnName(words, table, column) },
  );
  const choose = (column: number) =>
    onChange(
      withColumn(
        mapping,
        column,
        chosenFor(table, column, withId(meaningsFor(STANDARD_STOCK), id)),
      ),
    );
  return (
    <Grid cell={170} gap="s">
      {unused.length > 0 && (
        <Picker
          labelled
          testID={`column-${id}`}
          label={name}
          options={[{ value: 'none', label: t('history.noColumn') }, ...unused]}
          value="none"
          onChange={(value) => value !== 'none' && choose(Number(value))}
        />
      )}
      <NumberField
        field={id}
        inputMode="decimal"
        label={t('history.oneValue', { name })}
        value={mapping.constants[id] ?? ''}
        problem={constantProblem(mapping, id)}
        onChange={(text) =>
          onChange({ ...mapping, constants: { ...mapping.constants, [id]: text } })
        }
      />
    </Grid>
  );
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
      {meanings.map((id) => (
        <Lacking key={id} id={id} {...props} />
      ))}
    </Panel>
  );
}
