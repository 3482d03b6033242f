import { usePathname } from 'expo-router';
import { View } from 'react-native';

import { converterOf } from '@/store/logbook/header';
import { useActions, useApp } from '@/store/state/hooks';

import { RetryButton, useAutosave } from '../shared/autosave';
import { ConverterChoice } from '../shared/converter-choice';
import { Column } from '../ui/stack';
import { space, themed } from '../ui/theme';

/** Chooses the converter that the screens show. */
export function ConverterSwitch({ stacked }: { stacked?: boolean }) {
  const styles = useStyles();
  const current = useApp((state) => converterOf(state.header).id);
  const autosave = useAutosave(useActions().changeSettings);
  return (
    <Column gap="xs" style={styles.strip}>
      <ConverterChoice
        testID="converter"
        stacked={stacked}
        value={current}
        onChange={(converterId) => autosave.save({ converterId })}
      />
      <RetryButton {...autosave} />
    </Column>
  );
}

/** The screens of a phone that are about one converter, and have room for the switch. */
const ABOUT_ONE = ['/', '/trend', '/calibration', '/settings'];

export function PhoneConverterSwitch() {
  return (
    ABOUT_ONE.includes(usePathname()) && (
      <View role="banner">
        <ConverterSwitch />
      </View>
    )
  );
}

const useStyles = themed((colours) => ({
  strip: { padding: space.xs, backgroundColor: colours.panel },
}));
