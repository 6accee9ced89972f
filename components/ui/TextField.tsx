import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, radii, spacing } from '@/constants/tokens';

import { Column } from './Flex';
import { Text } from './Text';

type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  error?: string;
};

export function TextField({ label, error, style, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap={spacing.xs}>
      <Text variant="overline" color={colors.textMuted} aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {error !== undefined && (
        <Text variant="small" color={colors.miss.text} role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: 16,
  },
  multiline: { minHeight: 74, maxHeight: 160, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary.solid },
  invalid: { borderColor: colors.miss.solid },
});
