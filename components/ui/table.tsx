import { View } from 'react-native';

import { Row } from './stack';
import { Text } from './text';
import { space, themed } from './theme';
import { useLayout } from './use-layout';

interface TableRow {
  /** The row's name, then its figures. */
  cells: string[];
  strong?: boolean;
}

interface Props {
  headings?: string[];
  rows: (TableRow | false | null | undefined)[];
  /** How much wider the names are than a column of figures. */
  nameWidth?: number;
  testID?: string;
}

export function Table({ headings, rows, nameWidth = 1.7, testID }: Props) {
  const styles = useStyles();
  const { cramped } = useLayout();
  const nameStyle = cramped ? styles.ownLine : { flex: nameWidth };
  const cellStyle = cramped ? styles.looseCell : styles.cell;
  const lines = [headings && { cells: headings }, ...rows].flatMap((row): TableRow[] =>
    row ? [row] : [],
  );

  return (
    <View role="table" testID={testID}>
      {lines.map(({ cells, strong }, i) => {
        const heading = cells === headings;
        return (
          <Row key={i} role="row" wrap={cramped} style={[styles.row, i > 0 && styles.ruled]}>
            {cells.map((cell, column) => (
              <View
                key={column}
                role={heading && cell !== '' ? 'columnheader' : 'cell'}
                style={column === 0 ? nameStyle : cellStyle}
              >
                <Text
                  variant={heading ? 'small' : strong ? 'label' : 'note'}
                  tone={heading ? 'muted' : 'text'}
                  align={column > 0 ? 'right' : undefined}
                >
                  {cell}
                </Text>
              </View>
            ))}
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themed((colours) => ({
  row: { paddingVertical: space.s },
  ruled: { borderTopWidth: 1, borderColor: colours.line },
  ownLine: { width: '100%' },
  cell: { flex: 1 },
  looseCell: { flexGrow: 1, flexBasis: '40%' },
}));
