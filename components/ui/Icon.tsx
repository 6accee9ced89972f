import Feather from '@expo/vector-icons/Feather';

import { colors } from '@/constants/tokens';

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; size?: number; color?: string };

export const iconFontAssets = Feather.font;

export function Icon({ name, size = 22, color = colors.text }: IconProps) {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
