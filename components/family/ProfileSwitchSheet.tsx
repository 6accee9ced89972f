import { router } from 'expo-router';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { CardGrid } from '@/components/ui/CardGrid';
import { Grid } from '@/components/ui/Grid';
import { OptionTile } from '@/components/ui/OptionCard';
import { Text } from '@/components/ui/Text';
import { getDisplayName } from '@/domain/profileIndex';
import { useAppSelector } from '@/store/hooks';
import { selectIdentities, selectProfileId } from '@/store/selectors/base';

import { AvatarImage } from './AvatarImage';
import { useSwitchProfile } from './useSwitchProfile';

export function ProfileSwitchSheet({ onClose }: { onClose: () => void }) {
  const identities = useAppSelector(selectIdentities);
  const activeId = useAppSelector(selectProfileId);
  const switchProfile = useSwitchProfile();

  function openGatedScreen(path: '/children' | '/settings'): void {
    onClose();
    router.navigate(path);
  }

  return (
    <BottomSheet title="Who's spelling?" onClose={onClose}>
      <Grid columnCount={Math.min(identities.length, 2)}>
        {identities.map((identity) => (
          <OptionTile
            key={identity.id}
            label={getDisplayName(identity)}
            isSelected={identity.id === activeId}
            onPress={() => {
              onClose();
              if (identity.id !== activeId) void switchProfile(identity.id);
            }}
          >
            <AvatarImage avatar={identity.avatar} size={76} />
            <Text variant="button" numberOfLines={1}>
              {getDisplayName(identity)}
            </Text>
          </OptionTile>
        ))}
      </Grid>
      <CardGrid>
        <Button
          label="Children"
          icon="user-plus"
          variant="soft"
          isSmall
          onPress={() => openGatedScreen('/children')}
        />
        <Button
          label="Settings"
          icon="settings"
          variant="soft"
          isSmall
          onPress={() => openGatedScreen('/settings')}
        />
      </CardGrid>
    </BottomSheet>
  );
}
