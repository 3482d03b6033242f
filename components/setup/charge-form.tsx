import partition from 'lodash/partition';
import without from 'lodash/without';

import { textIn } from '@/store/formats/draft';
import { parseNumber } from '@/store/formats/numbers';
import { HOT_METAL_FIELDS } from '@/store/model/charge';
import { MODE_FIELDS } from '@/store/model/heat-plan';
import { idsOf, MAIN_MATERIALS } from '@/store/model/materials';
import { useActions } from '@/store/state/hooks';

import { DraftField } from './draft-field';
import { useDraft, useMaterials } from './use-draft';
import { useWords } from '../i18n/use-words';
import { Disclosure } from '../ui/disclosure';
import { Column, Columns, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { Toggle } from '../ui/toggle';
import { useLayout } from '../ui/use-layout';

function Scrap({ columns }: { columns: number }) {
  const { t } = useWords();
  const { setScrapCharged } = useActions();
  const charged = useDraft((draft) => draft.scrapCharged);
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
  const mode = useDraft((draft) => draft.mode);
  const further = useMaterials().filter(({ id }) => !MAIN_MATERIALS.includes(id));
  const [scraps, more] = partition(further, { role: 'scrap' }).map(idsOf);
  const usesMore = useDraft((draft) => more.some((id) => parseNumber(textIn(draft, id)) !== 0));
  const columns = cramped ? 1 : roomy ? 3 : 2;

  const heading = (text: string) => (
    <Text variant="label" heading={2} style={{ marginTop: 4 }}>
      {text}
    </Text>
  );
  const fields = (names: readonly string[]) => (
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

      {heading(t('setup.charge'))}
      <Scrap columns={columns} />
      {fields([...scraps, ...without(MAIN_MATERIALS, 'scrap')])}
      <Disclosure testID="more-additions" label={t('setup.moreAdditions')} pinned={usesMore}>
        {fields(more)}
      </Disclosure>
      {fields(mode === 'recipe' ? [...MODE_FIELDS.recipe, 'tapWeight'] : MODE_FIELDS.forecast)}
    </Column>
  );
}
