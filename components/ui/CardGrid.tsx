import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Grid } from './Grid';

const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

/** Two columns, or one when large system text would break the words of a half-width card. */
export function CardGrid({ gap, children }: { gap?: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Grid columnCount={fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2} gap={gap}>
      {children}
    </Grid>
  );
}
