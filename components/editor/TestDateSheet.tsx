import range from 'lodash/range';
import { useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { IconButton } from '@/components/ui/IconButton';
import { OptionTile } from '@/components/ui/OptionCard';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';
import { addDays, formatDate, type CalendarDate } from '@/domain/calendar';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/base';

const DAYS_PER_PAGE = 16;

type TestDateSheetProps = {
  selectedDate: CalendarDate | undefined;
  onSelect: (date: CalendarDate | undefined) => void;
  onClose: () => void;
};

export function TestDateSheet({ selectedDate, onSelect, onClose }: TestDateSheetProps) {
  const today = useAppSelector(selectToday);
  const [pageIndex, setPageIndex] = useState(0);
  const dates = range(DAYS_PER_PAGE).map((offset) =>
    addDays(today, pageIndex * DAYS_PER_PAGE + offset),
  );

  function selectDate(date: CalendarDate | undefined): void {
    onSelect(date);
    onClose();
  }

  return (
    <BottomSheet title="When is the test?" onClose={onClose}>
      <Grid columnCount={4} gap={6}>
        {dates.map((date) => (
          <OptionTile
            key={date}
            label={formatDate(date, 'dddd, MMMM D')}
            isSelected={date === selectedDate}
            onPress={() => selectDate(date)}
          >
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
              {date === today ? 'Today' : formatDate(date, 'ddd')}
            </Text>
            <Text variant="small" color={colors.textMuted} maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'MMM D')}
            </Text>
          </OptionTile>
        ))}
      </Grid>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Earlier dates"
          variant="soft"
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
        <Column isFlexible>
          <Button
            label="No test date"
            variant="link"
            isSmall
            onPress={() => selectDate(undefined)}
          />
        </Column>
        <IconButton
          icon="chevron-right"
          label="Later dates"
          variant="soft"
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </Row>
    </BottomSheet>
  );
}
