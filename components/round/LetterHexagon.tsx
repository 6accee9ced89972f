import { memo } from 'react';

import { HoneyHexagon } from '@/components/ui/Hexagon';
import { Text } from '@/components/ui/Text';

export const LetterHexagon = memo(function LetterHexagon({
  letter,
  width,
}: {
  letter: string;
  width: number;
}) {
  const fontSize = Math.round(width * 0.55);
  return (
    <HoneyHexagon width={width}>
      <Text
        variant="spelling"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.5, marginTop: -fontSize / 6 }}
      >
        {letter}
      </Text>
    </HoneyHexagon>
  );
});
