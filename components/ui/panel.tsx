import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Column, Row } from './stack';
import { Text } from './text';
import { RADIUS, space, themed } from './theme';

interface Props extends ViewProps {
  title?: string;
  /** Stands opposite the title. */
  aside?: ReactNode;
  /** For rows that run from edge to edge. */
  flush?: boolean;
  grow?: boolean;
  /** Takes the height of the tallest panel on its line. */
  fill?: boolean;
}

export function Panel({ title, aside, flush, fill, style, children, ...props }: Props) {
  const styles = useStyles();
  return (
    <Column
      gap={flush ? 'none' : 'm'}
      style={[styles.panel, !flush && styles.padded, fill && styles.fill, style]}
      {...props}
    >
      {title !== undefined && (
        <Row wrap spread style={flush && styles.flushTitle}>
          <Text variant="strong" heading={2}>
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </Column>
  );
}

const useStyles = themed((colours) => ({
  panel: {
    backgroundColor: colours.panel,
    borderColor: colours.line,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  padded: { padding: space.l },
  flushTitle: { padding: space.m },
  fill: { flexGrow: 1 },
}));
