import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import type { PictureName } from '@/constants/pictures';
import { colors } from '@/constants/tokens';
import { STORE_TERMS } from '@/data/legal';

const BENEFITS: { picture: PictureName; text: string }[] = [
  { picture: 'memo', text: 'As many lists as you like' },
  { picture: 'rainbow', text: 'Two more adventure worlds' },
  { picture: 'abacus', text: 'Unlimited Math Bee' },
  { picture: 'microphone', text: "Otto's studio voice for your own words" },
];

export function PremiumDetails({ onRestore }: { onRestore: () => void }) {
  return (
    <>
      <Card>
        {BENEFITS.map(({ picture, text }) => (
          <Row key={text}>
            <Picture name={picture} size={28} />
            <Column isFlexible>
              <Text variant="label">{text}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Text variant="small" color={colors.textMuted}>
        {STORE_TERMS}
      </Text>
      <Row gap={0} style={styles.links}>
        <Button
          label="Privacy"
          variant="link"
          isSmall
          onPress={() => router.navigate('/about/privacy')}
        />
        <Button
          label="Terms"
          variant="link"
          isSmall
          onPress={() => router.navigate('/about/terms')}
        />
        <Button label="Restore purchases" variant="link" isSmall onPress={onRestore} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'center' },
});
