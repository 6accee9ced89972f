import { useState } from 'react';

import { useSystemDialog } from '@/components/gate/SystemDialogContext';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup, SwitchRow, ValueRow } from '@/components/ui/RowGroup';
import { formatTime, parseTime } from '@/domain/timeOfDay';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors/base';
import { changeReminderTime, toggleReminder } from '@/store/thunks/reminder';

import { TimeSheet } from './TimeSheet';

export function ReminderSettings() {
  const dispatch = useAppDispatch();
  const runSystemDialog = useSystemDialog();
  const { system } = useServices();
  const { reminderOn, reminderTime } = useAppSelector(selectSettings);
  const error = useAppSelector((state) => state.device.reminderError);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup title="Reminder">
        <SwitchRow
          icon="bell"
          title="Daily reminder"
          isOn={reminderOn}
          onChange={(isOn) => runSystemDialog(() => dispatch(toggleReminder(isOn)))}
        />
        <ValueRow
          icon="clock"
          title="Time"
          value={formatTime(parseTime(reminderTime))}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {error === 'denied' && (
        <Notice
          tone="honey"
          icon="bell-off"
          message="The reminder can't be on while notifications are blocked. Allow them for Spellcomb, then turn it on again."
        >
          <Button
            label="Open device settings"
            variant="honey"
            isSmall
            onPress={system.openAppSettings}
          />
        </Notice>
      )}
      {error === 'failed' && (
        <Notice
          tone="miss"
          icon="bell-off"
          message="This device couldn't set the reminder. Please try again."
        />
      )}
      {isSheetOpen && (
        <TimeSheet
          initialTime={reminderTime}
          onSave={(time) => dispatch(changeReminderTime(time))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
