import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';

import { Hint } from './hint';
import { Icon } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

interface Props {
  title: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

export function CheckRow({ title, detail, value, onChange, testID }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      testID={testID}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon shape={value ? SquareCheck : Square} tone={value ? 'accent' : 'muted'} size={24} />
      <Column gap="none" grow>
        <Text variant="label">{title}</Text>
        <Hint>{detail}</Hint>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
});
