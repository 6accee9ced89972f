import { useState } from 'react';

import { navigateBack } from '@/components/shell/navigation';
import { usePersistence } from '@/components/shell/PersistenceContext';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';
import {
  findUnusedProfileId,
  getDisplayName,
  PROFILE_IDS,
  type ProfileIdentity,
} from '@/domain/profileIndex';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createProfileDeletionEntries } from '@/store/persistence/profileChanges';
import { selectIdentities, selectProfileId } from '@/store/selectors/base';
import { identityChanged } from '@/store/slices/device';

import { AvatarImage } from './AvatarImage';
import { IdentityForm } from './IdentityForm';
import { useSwitchProfile } from './useSwitchProfile';

export function ChildrenScreen() {
  const identities = useAppSelector(selectIdentities);
  const switchProfile = useSwitchProfile();
  const unusedId = findUnusedProfileId(identities);
  return (
    <Screen
      header={<ScreenHeader title="Children" onBack={navigateBack} />}
      footer={
        unusedId && (
          <Button
            label="Add a child"
            icon="user-plus"
            onPress={() => void switchProfile(unusedId)}
          />
        )
      }
    >
      <MascotMessage
        pose="greeting"
        title={`Room for ${PROFILE_IDS.length} spellers`}
        message="Each child has their own level, progress and rewards."
        isSmall
      />
      {identities.map((identity) => (
        <ChildCard key={identity.id} identity={identity} isDeletable={identities.length > 1} />
      ))}
    </Screen>
  );
}

function ChildCard({ identity, isDeletable }: { identity: ProfileIdentity; isDeletable: boolean }) {
  const dispatch = useAppDispatch();
  const { replaceDocuments } = usePersistence();
  const isActive = useAppSelector(selectProfileId) === identity.id;
  const [overlay, setOverlay] = useState<'edit' | 'delete'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const name = getDisplayName(identity);

  function deleteProfile(): void {
    closeOverlay();
    void replaceDocuments((documents) => createProfileDeletionEntries(documents, identity.id));
  }

  return (
    <Card>
      <Row gap={spacing.sm}>
        <AvatarImage avatar={identity.avatar} size={48} />
        <Column isFlexible>
          <Text variant="button">{name}</Text>
          {isActive && (
            <Text variant="small" color={colors.correct.text}>
              Spelling now
            </Text>
          )}
        </Column>
        <Row gap={0}>
          <IconButton
            icon="edit-2"
            label={`Edit ${name}`}
            variant="soft"
            onPress={() => setOverlay('edit')}
          />
          {isDeletable && (
            <IconButton
              icon="trash-2"
              label={`Delete ${name}`}
              variant="plain"
              onPress={() => setOverlay('delete')}
            />
          )}
        </Row>
      </Row>
      {overlay === 'edit' && (
        <BottomSheet title="Picture and nickname" onClose={closeOverlay}>
          <IdentityForm
            identity={identity}
            onChange={(changedIdentity) => dispatch(identityChanged(changedIdentity))}
          />
          <Button label="Done" onPress={closeOverlay} />
        </BottomSheet>
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message="Their progress, honey and badges are erased for good. Your lists stay."
          confirmLabel="Delete"
          cancelLabel="Cancel"
          onConfirm={deleteProfile}
          onCancel={closeOverlay}
        />
      )}
    </Card>
  );
}
