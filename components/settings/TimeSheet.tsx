import range from 'lodash/range';
import { useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { OptionTile } from '@/components/ui/OptionCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';
import { formatTime, padTwoDigits, parseTime, serializeTime } from '@/domain/timeOfDay';

const MINUTE_SEGMENTS = [0, 15, 30, 45].map((value) => ({
  value,
  label: `:${padTwoDigits(value)}`,
  accessibilityLabel: `${value} minutes`,
}));
const PERIOD_SEGMENTS = (['AM', 'PM'] as const).map((value) => ({ value, label: value }));

type TimeSheetProps = { initialTime: string; onSave: (time: string) => void; onClose: () => void };

export function TimeSheet({ initialTime, onSave, onClose }: TimeSheetProps) {
  const [time, setTime] = useState(() => parseTime(initialTime));

  function saveTime(): void {
    onSave(serializeTime(time));
    onClose();
  }

  return (
    <BottomSheet title="Reminder time" onClose={onClose}>
      <Grid columnCount={4} gap={6}>
        {range(1, 13).map((hour) => (
          <OptionTile
            key={hour}
            label={`${hour} o'clock`}
            isSelected={hour === time.hour}
            onPress={() => setTime({ ...time, hour })}
          >
            <Text variant="subheading">{hour}</Text>
          </OptionTile>
        ))}
      </Grid>
      <SegmentedControl
        label="Minutes"
        segments={MINUTE_SEGMENTS}
        value={time.minute}
        color={colors.page}
        onChange={(minute) => setTime({ ...time, minute })}
      />
      <SegmentedControl
        label="Half of the day"
        segments={PERIOD_SEGMENTS}
        value={time.period}
        color={colors.page}
        onChange={(period) => setTime({ ...time, period })}
      />
      <Button label={`Set to ${formatTime(time)}`} onPress={saveTime} />
    </BottomSheet>
  );
}
