import { StyleSheet, View } from 'react-native';

import { useStartRound } from '@/components/round/useStartRound';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Hexagon } from '@/components/ui/Hexagon';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { colors } from '@/constants/tokens';
import { formatDate, listPastWeek, type CalendarDate } from '@/domain/calendar';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/base';
import { selectDailyWordStreak } from '@/store/selectors/rewards';

export function DailyWordCard() {
  const startRound = useStartRound();
  const today = useAppSelector(selectToday);
  const streak = useAppSelector(selectDailyWordStreak);
  const finishedDates = useAppSelector((state) => state.child.dailyWord.finishedDates);
  return (
    <Card>
      <SectionHeader
        title="Daily word"
        detail={streak > 0 ? `${streak}-day streak` : 'Start a streak'}
        detailColor={colors.streak.text}
      />
      <Row gap={0} style={styles.week}>
        {listPastWeek(today).map((date) =>
          date === today && !finishedDates.includes(date) ? (
            <Button
              key={date}
              label="Play"
              accessibilityLabel="Play the daily word"
              icon="play"
              isSmall
              onPress={() => startRound({ kind: 'dailyWord' })}
            />
          ) : (
            <StreakDay key={date} date={date} isDone={finishedDates.includes(date)} />
          ),
        )}
      </Row>
    </Card>
  );
}

function StreakDay({ date, isDone }: { date: CalendarDate; isDone: boolean }) {
  const { isNarrow } = useLayoutMetrics();
  return (
    <View accessible aria-label={`${formatDate(date, 'dddd')}: ${isDone ? 'done' : 'not played'}`}>
      <Hexagon width={isNarrow ? 25 : 32} color={isDone ? colors.honey.solid : colors.track}>
        {isDone && <Icon name="check" size={16} color={colors.honey.text} />}
      </Hexagon>
      <Text variant="small" color={colors.textMuted} isCentered maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'dd').charAt(0)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
