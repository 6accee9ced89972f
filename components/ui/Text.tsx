import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography } from '@/constants/tokens';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
};

const LARGE_FONT_SIZE = 20;

export function Text({
  variant = 'body',
  color = colors.text,
  isCentered,
  style,
  ...props
}: TextProps) {
  const variantStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      {...props}
      style={[variantStyle, { color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
