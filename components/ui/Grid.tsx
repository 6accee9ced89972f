import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';

type GridProps = { columnCount: number; gap?: number; children: ReactNode };

/** Lays out `children` in equal columns. A child with `flexGrow: 1` fills its row's height. */
export function Grid({ columnCount, gap = spacing.md, children }: GridProps) {
  const rows = chunk(Children.toArray(children), columnCount);
  return (
    <View style={{ gap }}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
});
