import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { colors, radii, spacing, typography } from '@/constants/tokens';
import { markDifferences } from '@/domain/misspellingAnalysis';

import { useRoundSizes } from './useRoundSizes';

/** The width of a typical Andika letter with its spacing, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.64;
const BOX_INSET = 2 * (spacing.sm + 2);

/** Separates the letters, so that a screen reader spells `text` instead of pronouncing it. */
function formatLetterByLetter(text: string): string {
  return [...text].join(', ');
}

/** Returns the largest font at which `text` fits on one line of a `SpellingBox`. */
export function useFittedFont(text: string, reservedWidth = 0): TextStyle {
  const { contentWidth } = useLayoutMetrics();
  const { maxFontSize } = useRoundSizes();
  const fittedSize =
    (contentWidth - BOX_INSET - reservedWidth) / (text.length * LETTER_WIDTH_RATIO);
  const fontSize = Math.floor(clamp(fittedSize, 14, maxFontSize));
  return {
    fontFamily: typography.spelling.fontFamily,
    fontSize,
    letterSpacing: fontSize / 18,
    lineHeight: Math.round(fontSize * 1.4),
  };
}

export function SpellingBox({
  borderColor = colors.card,
  children,
}: {
  borderColor?: string;
  children: ReactNode;
}) {
  const minHeight = useRoundSizes().boxHeight;
  return <View style={[styles.box, { borderColor, minHeight }]}>{children}</View>;
}

type SpellingTextProps = {
  text: string;
  color?: string;
  /** A wrong answer. The letters of `text` that differ from it are marked. */
  comparedAnswer?: string;
  style?: TextStyle;
};

export function SpellingText({ text, color, comparedAnswer, style }: SpellingTextProps) {
  const segments =
    comparedAnswer === undefined
      ? [{ text, isMarked: false }]
      : markDifferences(comparedAnswer, text);
  return (
    <Text variant="spelling" color={color} aria-label={formatLetterByLetter(text)} style={style}>
      {segments.map((segment, index) =>
        segment.isMarked ? (
          <Text
            key={index}
            variant="spelling"
            color={colors.correct.text}
            style={[style, styles.mark]}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

export function BoxedSpelling({
  borderColor,
  ...props
}: SpellingTextProps & { borderColor?: string }) {
  const font = useFittedFont(props.text);
  return (
    <SpellingBox borderColor={borderColor}>
      <SpellingText {...props} style={{ ...font, textAlign: 'center' }} />
    </SpellingBox>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  mark: { backgroundColor: colors.correct.soft, textDecorationLine: 'underline' },
});
