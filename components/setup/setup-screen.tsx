import { memo } from 'react';

import { CHARGE_FIELDS } from '@/store/model/charge';
import { MODE_FIELDS } from '@/store/model/heat-plan';
import { useApp } from '@/store/state/hooks';

import { PhoneLayout, TabletLayout, WideActions, WideLayout } from './layouts';
import { SaveHeat, SaveRemark } from './save-heat';
import { ShownResults } from './shown-results';
import { StayAwake } from './stay-awake';
import { useWords } from '../i18n/use-words';
import { Screen } from '../ui/screen';
import { useLayout } from '../ui/use-layout';

const KEYPAD_FIELDS = [...CHARGE_FIELDS, ...MODE_FIELDS.recipe, ...MODE_FIELDS.forecast];

const Form = memo(function Form() {
  const { wide, tablet } = useLayout();
  return (
    <ShownResults>
      {wide ? <WideLayout /> : tablet ? <TabletLayout /> : <PhoneLayout />}
    </ShownResults>
  );
});

export function SetupScreen() {
  const { t } = useWords();
  const { wide, tablet, cramped } = useLayout();

  const number = useApp((state) => state.cover.lastNumber + 1);
  return (
    <Screen
      title={t('heat.title', { number })}
      subtitle={tablet ? t('setup.title') : <SaveRemark otherwise={t('setup.title')} />}
      parent="/"
      keypadFields={KEYPAD_FIELDS}
      actions={wide ? <WideActions /> : !cramped && <SaveHeat />}
    >
      <StayAwake />
      <Form />
    </Screen>
  );
}
