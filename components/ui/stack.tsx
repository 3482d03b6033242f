import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from './theme';
import { useLayout } from './use-layout';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  grow?: boolean;
}

export function Column({ gap = 'm', align, grow, style, ...props }: Props) {
  const gaps = { rowGap: space[gap], columnGap: space[gap] };
  return <View style={[gaps, { alignItems: align }, grow && styles.grow, style]} {...props} />;
}

export function Row({
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      gap="s"
      align="center"
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

/** Equal cells that wrap, and fill each line. `cell` is their least width at normal text size. */
export function Grid({
  cell,
  gap = 'm',
  children,
}: Pick<Props, 'gap' | 'children'> & { cell: number }) {
  const { textScale } = useLayout();
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.cell, { flexBasis: cell * textScale }]}>{child}</View>,
      )}
    </Row>
  );
}

/** A fixed number of columns; a short last line does not stretch. */
export function Columns({
  count,
  gap = 'none',
  children,
}: Pick<Props, 'gap' | 'children'> & { count: number }) {
  const width = `${Math.floor(1000 / count) / 10}%` as const;
  return (
    <View style={[styles.row, styles.wrap, styles.columns, { rowGap: space[gap] }]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { width }]}>{child}</View>,
      )}
    </View>
  );
}

/** Two columns on a wide screen, and one after the other elsewhere. */
export function Split({
  first,
  second,
  ratio = 1,
}: {
  first: ReactNode;
  second: ReactNode;
  ratio?: number;
}) {
  const { wide } = useLayout();
  return (
    <Column style={wide && styles.row}>
      <Column style={wide && { flex: ratio }}>{first}</Column>
      <Column grow={wide}>{second}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  cell: { flexGrow: 1, flexShrink: 1 },
  columns: { marginHorizontal: -space.xs },
  column: { paddingHorizontal: space.xs },
});
