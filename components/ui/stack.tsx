import mapValues from 'lodash/mapValues';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from './theme';
import { useLayout } from './use-layout';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: 'flex-start' | 'center' | 'baseline' | 'stretch';
  grow?: boolean;
}

export function Column({ gap = 'm', align, grow, style, ...props }: Props) {
  return (
    <View style={[GAPS[gap], align && styles[align], grow && styles.grow, style]} {...props} />
  );
}

export function Row({
  gap = 's',
  align = 'center',
  grow,
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      style={[
        styles.row,
        GAPS[gap],
        styles[align],
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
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

const GAPS = StyleSheet.create(mapValues(space, (size) => ({ rowGap: size, columnGap: size })));

const styles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  cell: { flexGrow: 1, flexShrink: 1 },
  columns: { marginHorizontal: -space.xs },
  column: { paddingHorizontal: space.xs },
});
