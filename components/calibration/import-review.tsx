import { router } from 'expo-router';
import { useState } from 'react';

import type { Mapping } from '@/store/formats/log/mapping';
import { questionsAbout } from '@/store/formats/log/questions';
import type { ImportAnswers, OpenLog } from '@/store/state/history-actions';
import { useActions, useApp, useQuery } from '@/store/state/hooks';

import { ColumnsPanel } from './columns-panel';
import { FilePanel } from './file-panel';
import { Preview } from './preview';
import { QuestionsPanel } from './questions-panel';
import { WhoseHeats } from './whose-heats';
import { useWords } from '../i18n/use-words';
import { Awaited } from '../shared/awaited';
import { LongTask } from '../shared/long-task';
import { TaskButton } from '../shared/task-button';
import { Button } from '../ui/button';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Footer, useIsStillHere } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Split } from '../ui/stack';
import { confirmDone } from '../ui/toast';
import { useLayout } from '../ui/use-layout';

export function ImportReview({
  log,
  onOpen,
}: {
  log: OpenLog;
  onOpen: (log: OpenLog | null) => void;
}) {
  const { t } = useWords();
  const { wide } = useLayout();
  const { importHistory, previewImport } = useActions();
  const isStillHere = useIsStillHere();
  const stock = useApp((state) => state.header.settings);
  const [answers, setAnswers] = useState<ImportAnswers>({ log, mapping: log.mapping });
  const answer = (changes: Partial<ImportAnswers>) => setAnswers({ ...answers, ...changes });
  const editing = {
    table: log.table,
    mapping: answers.mapping,
    onChange: (mapping: Mapping) => answer({ mapping }),
  };

  const questions = questionsAbout(log.table, log.choices, answers.mapping, stock);
  const aboutFile = questions.find(({ kind }) => kind === 'script' || kind === 'sheet');
  const reading = useQuery(previewImport, answers);
  const preview = reading.found?.value;
  const count = preview ? preview.counts.added + preview.counts.mended : 0;

  function leave() {
    confirmDone(t('history.done', { count }));
    if (isStillHere()) router.replace('/calibration/proposal');
  }

  const columns = !aboutFile && <ColumnsPanel {...editing} />;
  const outcome = (
    <>
      <FilePanel log={log} question={aboutFile} onOpen={onOpen} />
      {!aboutFile && <QuestionsPanel questions={questions} {...editing} />}
      <Panel title={t('history.preview')} testID="import-preview">
        {questions.length > 0 ? (
          <Hint>{t('history.answerFirst')}</Hint>
        ) : (
          !preview && <Awaited {...reading} />
        )}
        {preview && <Preview preview={preview} />}
        {preview && <WhoseHeats preview={preview} onChange={answer} />}

        <Button label={t('history.otherFile')} onPress={() => onOpen(null)} />
      </Panel>
    </>
  );

  if (aboutFile) return <Scroller narrow>{outcome}</Scroller>;
  return (
    <>
      <Scroller>
        {wide ? (
          <Split ratio={1.4} first={columns} second={outcome} />
        ) : (
          <Split first={outcome} second={columns} />
        )}
      </Scroller>
      <Footer>
        <LongTask />
        <TaskButton
          testID="confirm-import"
          kind="primary"
          once
          label={t('history.confirm', { count })}
          disabled={count === 0}
          action={async () => (preview ? importHistory(preview) : null)}
          onDone={leave}
        />
      </Footer>
    </>
  );
}
