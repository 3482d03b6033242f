import without from 'lodash/without';

import { AIM_PARTS, readAimsForm } from '@/store/formats/plant-forms';
import { aimsOf } from '@/store/logbook/settings';
import { LADLE_ELEMENTS, type LadleElement } from '@/store/model/tap/alloys';
import { useActions, useApp } from '@/store/state/hooks';

import { NumberFields, SaveRecord } from './record-form';
import { useTypedRecord } from './use-typed-record';
import { symbolOf } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { Disclosure } from '../ui/disclosure';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';

const USUAL: LadleElement[] = ['c', 'si', 'mn', 'al'];

export function AimsForm({ code }: { code: string }) {
  const { t, language } = useWords();
  const { saveAims } = useActions();
  const { aims, typical } = aimsOf(
    useApp((state) => state.header.settings),
    code,
  );
  const typing = useTypedRecord(`aims/${code}`);
  const editing = { typing, form: readAimsForm(typing.typed, aims, language) };
  const fieldsOf = (elements: LadleElement[]) =>
    elements.flatMap((element) =>
      AIM_PARTS.map((part) => ({
        field: `${element}-${part}`,
        quantity: 'content' as const,
        label: `${symbolOf(element)} ${t(`tap.part.${part}`).toLowerCase()}`,
      })),
    );
  const more = fieldsOf(without(LADLE_ELEMENTS, ...USUAL));
  return (
    <Panel title={t('tap.aims')}>
      {typical ? <Notice text={t('tap.typical')} /> : <Hint>{t('tap.aimsText')}</Hint>}
      <NumberFields {...editing} columns={3} fields={fieldsOf(USUAL)} />
      <Disclosure
        testID="more-elements"
        label={t('tap.moreElements')}
        pinned={more.some(({ field }) => editing.form.numbers[field].text)}
      >
        <NumberFields {...editing} columns={3} fields={more} />
      </Disclosure>
      <SaveRecord
        {...editing}
        testID="save-aims"
        ready={typical}
        label={typical ? t('tap.confirmAims') : undefined}
        save={(edited) => saveAims(code, edited)}
      />
    </Panel>
  );
}
