import { View } from 'react-native';

import { Text } from './text';
import { space, themed } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

/** A switch whose label is part of its target; the platforms' own is too small for a glove. */
export function Toggle({ label, value, onChange, testID }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      testID={testID}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
      <Text variant="note" grow>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colours) => ({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  track: { width: 46, padding: 3, borderRadius: 14, borderWidth: 1, borderColor: colours.edge },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.accent, borderColor: colours.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colours.edge },
  thumbOn: { backgroundColor: colours.onAccent },
}));
