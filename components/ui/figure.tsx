import { StyleSheet } from 'react-native';

import { Column, Row } from './stack';
import { Text } from './text';
import type { Tone } from './theme';

/** For each size of figure, the sizes of its label and of its unit. */
const COMPANIONS = {
  label: ['small', 'small'],
  strong: ['small', 'small'],
  title: ['small', 'note'],
  figure: ['note', 'note'],
  pair: ['note', 'title'],
  answer: ['note', 'title'],
} as const;

interface Props {
  value: string;
  unit?: string;
  label?: string;
  size?: keyof typeof COMPANIONS;
  tone?: Tone;
  /** Set on the bare figure. */
  testID?: string;
}

/** A figure with its unit, under its name. */
export function Figure({ value, unit, label, size = 'strong', tone, testID }: Props) {
  const [labelSize, unitSize] = COMPANIONS[size];
  return (
    <Column gap="none" style={styles.figure}>
      {label !== undefined && (
        <Text variant={labelSize} tone="muted">
          {label}
        </Text>
      )}
      <Row gap="xs" align="baseline" wrap style={styles.line}>
        <Text variant={size} tone={tone} testID={testID}>
          {value}
        </Text>
        {unit ? (
          <Text variant={unitSize} tone="muted">
            {unit}
          </Text>
        ) : null}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 1 }, line: { rowGap: 0 } });
