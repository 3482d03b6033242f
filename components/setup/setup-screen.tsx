import { planFields } from '@/store/model/heat-plan';
import { useApp } from '@/store/state/hooks';

import { PhoneLayout, TabletLayout, WideActions, WideLayout } from './layouts';
import { SaveHeat, SaveRemark } from './save-heat';
import { StayAwake } from './stay-awake';
import { useDraft, useMaterials } from './use-draft';
import { useWords } from '../i18n/use-words';
import { useNamed } from '../shared/use-named';
import { Screen } from '../ui/screen';
import { useLayout } from '../ui/use-layout';

export function SetupScreen() {
  const { t } = useWords();
  const { wide, tablet, cramped } = useLayout();

  const number = useApp((state) => state.header.facts.lastNumber + 1);
  const fields = [
    ...planFields(
      useDraft((draft) => draft.mode),
      useMaterials(),
    ),
    'tapWeight',
  ];
  return (
    <Screen
      title={useNamed(t('heat.title', { number }))}
      subtitle={tablet ? t('setup.title') : <SaveRemark otherwise={t('setup.title')} />}
      parent="/"
      keypadFields={fields}
      actions={wide ? <WideActions /> : !cramped && <SaveHeat />}
    >
      <StayAwake />
      {wide ? <WideLayout /> : tablet ? <TabletLayout /> : <PhoneLayout />}
    </Screen>
  );
}
