import xor from 'lodash/xor';
import { memo, useState } from 'react';

import { AvatarImage } from '@/components/family/AvatarImage';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { OptionTile } from '@/components/ui/OptionCard';
import { RowGroup, ValueRow } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { colors, spacing } from '@/constants/tokens';
import { formatDate } from '@/domain/calendar';
import { getDisplayName } from '@/domain/profileIndex';
import { MAX_LIST_NAME_LENGTH } from '@/domain/wordValidation';
import { useAppSelector } from '@/store/hooks';
import { selectIdentities } from '@/store/selectors/base';

import { draftActions, type DraftDispatch, type ListDetails } from './listDraft';
import { TestDateSheet } from './TestDateSheet';

type ListDetailsFormProps = { details: ListDetails; dispatchDraft: DraftDispatch };

export function validateListName(name: string): string | undefined {
  const length = [...name.trim()].length;
  if (length === 0) return 'Give the list a name.';
  return length > MAX_LIST_NAME_LENGTH
    ? `A name can have up to ${MAX_LIST_NAME_LENGTH} characters.`
    : undefined;
}

export const ListDetailsForm = memo(function ListDetailsForm({
  details,
  dispatchDraft,
}: ListDetailsFormProps) {
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  return (
    <>
      <TextField
        label="List name"
        value={details.name}
        error={validateListName(details.name)}
        onChangeText={(name) => dispatchDraft(draftActions.detailsChanged({ name }))}
        returnKeyType="done"
      />
      <RowGroup>
        <ValueRow
          icon="calendar"
          title="Test date"
          value={details.testDate ? formatDate(details.testDate, 'ddd, MMM D') : 'None'}
          onPress={() => setIsDateSheetOpen(true)}
        />
      </RowGroup>
      <AssignmentPicker details={details} dispatchDraft={dispatchDraft} />
      {isDateSheetOpen && (
        <TestDateSheet
          selectedDate={details.testDate}
          onSelect={(testDate) => dispatchDraft(draftActions.detailsChanged({ testDate }))}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </>
  );
});

function AssignmentPicker({ details, dispatchDraft }: ListDetailsFormProps) {
  const identities = useAppSelector(selectIdentities);
  if (identities.length < 2) return null;
  const assignedIds = details.profileIds ?? identities.map(({ id }) => id);

  function toggleProfile(profileId: string): void {
    const profileIds = xor(assignedIds, [profileId]);
    if (profileIds.length === 0) return;
    dispatchDraft(
      draftActions.detailsChanged({
        profileIds: profileIds.length < identities.length ? profileIds : undefined,
      }),
    );
  }

  return (
    <Column gap={spacing.xs}>
      <Text variant="overline" color={colors.textMuted}>
        Who practices it
      </Text>
      <Grid columnCount={identities.length} gap={6}>
        {identities.map((identity) => (
          <OptionTile
            key={identity.id}
            role="checkbox"
            label={getDisplayName(identity)}
            isSelected={assignedIds.includes(identity.id)}
            onPress={() => toggleProfile(identity.id)}
          >
            <AvatarImage avatar={identity.avatar} size={36} />
            <Text variant="small" numberOfLines={1}>
              {getDisplayName(identity)}
            </Text>
          </OptionTile>
        ))}
      </Grid>
    </Column>
  );
}
