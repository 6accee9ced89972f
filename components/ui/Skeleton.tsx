import { View } from 'react-native';

import { colors, radii } from '@/constants/tokens';

export function Skeleton({ height }: { height: number }) {
  return <View style={{ height, borderRadius: radii.field, backgroundColor: colors.track }} />;
}
