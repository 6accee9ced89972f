import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { colors, radii } from '@/constants/tokens';
import type { Avatar } from '@/domain/profileIndex';

export function AvatarImage({ avatar, size }: { avatar: Avatar; size: number }) {
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Picture name={`avatar${avatar}`} size={size * 0.76} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.honey.soft,
  },
});
