import { View } from 'react-native';

import { Column, Row } from './stack';
import { Text } from './text';
import { themed } from './theme';

export function ProgressBar({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const percent = Math.round(100 * share);
  return (
    <Column
      gap="s"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row spread>
        <Text variant="label">{label}</Text>
        <Text variant="note" tone="muted">{`${percent}\u00A0%`}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themed((colours) => ({
  track: { backgroundColor: colours.band },
  done: { height: 6, backgroundColor: colours.accent },
}));
