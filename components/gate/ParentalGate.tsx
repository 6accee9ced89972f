import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/shell/ServicesContext';
import { Column, Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { colors, radii, spacing } from '@/constants/tokens';
import { createGateQuestion } from '@/domain/parentalGate';

const MAX_DIGIT_COUNT = 3;

export function ParentalGate({ onPass }: { onPass: () => void }) {
  const { random } = useServices();
  const [question, setQuestion] = useState(() => createGateQuestion(random));
  const [digits, setDigits] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const message = hasFailed
    ? "That's not it. Here is a new question."
    : 'Please ask a grown-up to answer this.';
  useAnnouncement(`${message} ${question.left} times ${question.right}`);

  function submitDigits(): void {
    if (Number(digits) === question.product) return onPass();
    setQuestion(createGateQuestion(random, question));
    setDigits('');
    setHasFailed(true);
  }

  const digitKeys = [...'1234567890'].map((digit) => (
    <Touchable
      key={digit}
      label={digit}
      onPress={() => setDigits((text) => (text + digit).slice(0, MAX_DIGIT_COUNT))}
      style={styles.key}
    >
      <Text variant="heading">{digit}</Text>
    </Touchable>
  ));

  return (
    <Column gap={spacing.md}>
      <Text variant="caption" color={hasFailed ? colors.miss.text : colors.textMuted} isCentered>
        {message}
      </Text>
      <Row style={styles.question}>
        <Text variant="title">{`${question.left} × ${question.right} =`}</Text>
        <View accessible aria-label={`Answer: ${digits || 'empty'}`} style={styles.answer}>
          <Text variant="title" color={digits ? colors.primary.text : colors.placeholder}>
            {digits || '?'}
          </Text>
        </View>
      </Row>
      <Grid columnCount={3} gap={spacing.sm}>
        {digitKeys.slice(0, -1)}
        <Touchable
          label="Backspace"
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="delete" />
        </Touchable>
        {digitKeys.at(-1)}
        <Touchable
          label="Unlock"
          disabled={digits === ''}
          onPress={submitDigits}
          style={[styles.key, digits !== '' && styles.submitKey]}
        >
          <Icon
            name="arrow-right"
            size={26}
            color={digits ? colors.textOnDark : colors.controlOff}
          />
        </Touchable>
      </Grid>
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { flexWrap: 'wrap', justifyContent: 'center' },
  answer: {
    alignItems: 'center',
    minWidth: 88,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.primary.solid,
    borderRadius: radii.field,
  },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderRadius: radii.field,
    backgroundColor: colors.page,
  },
  submitKey: { backgroundColor: colors.primary.solid },
});
