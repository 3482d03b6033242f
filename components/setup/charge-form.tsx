import { parseNumber } from '@/store/formats/numbers';
import { HOT_METAL_FIELDS, MAIN_ADDITIONS, MORE_ADDITIONS } from '@/store/model/charge';
import { MODE_FIELDS } from '@/store/model/heat-plan';
import type { InputField } from '@/store/model/limits';
import { useActions, useApp } from '@/store/state/hooks';

import { DraftField } from './draft-field';
import { useWords } from '../i18n/use-words';
import { Disclosure } from '../ui/disclosure';
import { useTyping } from '../ui/typing/form';
import { Later } from '../ui/later';
import { Column, Columns, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { Toggle } from '../ui/toggle';
import { useLayout } from '../ui/use-layout';

function Scrap({ columns }: { columns: number }) {
  const { t } = useWords();
  const { setScrapCharged } = useActions();
  const charged = useApp((state) => state.draft.scrapCharged);
  const Line = columns > 1 ? Row : Column;
  return (
    <Line gap="s">
      <Column grow={columns > 1}>
        <DraftField field="scrap" />
      </Column>
      <Column style={columns > 1 && { flex: columns === 3 ? 2.06 : 1 }}>
        <Toggle
          testID="scrap-charged"
          label={t('setup.scrapCharged')}
          value={charged}
          onChange={setScrapCharged}
        />
      </Column>
    </Line>
  );
}

/** The inputs, in the order of the lab slip. */
export function ChargeForm({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useWords();
  const { cramped, roomy } = useLayout();
  const mode = useApp((state) => state.draft.mode);
  const usesMore = useApp(({ draft }) =>
    MORE_ADDITIONS.some((field) => parseNumber(draft.text[field]) !== 0),
  );
  // However fast a keyboard is, Next must find every field there.
  const movedOn = useTyping(({ field }) => field !== null && field !== 'hmMass');
  const columns = cramped ? 1 : roomy ? 3 : 2;

  const heading = (text: string) => (
    <Text variant="label" heading={2} style={{ marginTop: 4 }}>
      {text}
    </Text>
  );
  const fields = (names: readonly InputField[]) => (
    <Columns count={columns} gap="xs">
      {names.map((field) => (
        <DraftField key={field} field={field} autoFocus={autoFocus && field === 'hmMass'} />
      ))}
    </Columns>
  );

  return (
    <Column gap="xs" style={{ marginTop: -4 }}>
      {heading(t('setup.hotMetal'))}
      {fields(HOT_METAL_FIELDS)}

      <Later needed={movedOn}>
        {heading(t('setup.charge'))}
        <Scrap columns={columns} />
        {fields(MAIN_ADDITIONS.filter((field) => field !== 'scrap'))}
        <Disclosure testID="more-additions" label={t('setup.moreAdditions')} pinned={usesMore}>
          {fields(MORE_ADDITIONS)}
        </Disclosure>
        {fields(MODE_FIELDS[mode])}
      </Later>
    </Column>
  );
}
