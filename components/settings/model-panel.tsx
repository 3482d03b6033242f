import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';

import { MODEL_IDS } from '@/store/model/models';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { RetryButton, useAutosave } from '../shared/autosave';
import { Hint } from '../ui/hint';
import { Icon } from '../ui/icon';
import { Panel } from '../ui/panel';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';
import { RADIUS, space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';

export function ModelPanel() {
  const styles = useStyles();
  const { t } = useWords();
  const current = useApp((state) => state.header.settings.model);
  const autosave = useAutosave(useActions().changeSettings);
  return (
    <Panel title={t('model.title')} fill>
      <Column gap="s" role="radiogroup" aria-label={t('model.title')}>
        {MODEL_IDS.map((model) => (
          <Touchable
            key={model}
            role="radio"
            aria-checked={model === current}
            testID={`model-${model}`}
            onPress={() => autosave.save({ model })}
            style={[styles.option, model === current && styles.chosen]}
          >
            <Icon
              shape={model === current ? CircleDot : Circle}
              tone={model === current ? 'accent' : 'muted'}
            />
            <Column gap="none" grow>
              <Text variant="strong">{t(`model.${model}.name`)}</Text>
              <Hint>{t(`model.${model}.sentence`)}</Hint>
            </Column>
          </Touchable>
        ))}
      </Column>
      <RetryButton {...autosave} />
    </Panel>
  );
}

const useStyles = themed((colours) => ({
  option: {
    flexDirection: 'row',
    gap: space.m,
    padding: space.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.line,
  },
  chosen: { backgroundColor: colours.accentTint, borderColor: colours.accent },
}));
