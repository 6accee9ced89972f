import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSpokenPhrase } from '@/components/audio/NarratorProvider';
import { Otto } from '@/components/mascot/Otto';
import { usePersistence } from '@/components/shell/PersistenceContext';
import { useHardwareBack } from '@/components/shell/useHardwareBack';
import { Button } from '@/components/ui/Button';
import { ContinueButton } from '@/components/ui/ContinueButton';
import { EmptyState } from '@/components/ui/MascotMessage';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { colors } from '@/constants/tokens';
import { AGE_GROUPS } from '@/data/ageGroups';
import { AVATARS, type ProfileIdentity } from '@/domain/profileIndex';
import { profileCreated } from '@/store/events';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectActiveIdentity, selectIdentities, selectProfileId } from '@/store/selectors/base';

import { AvatarImage } from './AvatarImage';
import { IdentityForm } from './IdentityForm';
import { useSwitchProfile } from './useSwitchProfile';

export function WelcomeScreen() {
  const identity = useAppSelector(selectActiveIdentity);
  const profileId = useAppSelector(selectProfileId);
  const [newProfileId] = useState(identity ? undefined : profileId);
  if (!identity) return <SetupSteps />;
  // An existing child is active after a cancelled setup, or when a deep link opens this route.
  return identity.id === newProfileId ? <ReadyStep /> : <Redirect href="/" />;
}

function SetupSteps() {
  const { isShort } = useLayoutMetrics();
  const dispatch = useAppDispatch();
  const switchProfile = useSwitchProfile();
  const { previousProfileId } = usePersistence();
  const siblings = useAppSelector(selectIdentities);
  const [identity, setIdentity] = useState<ProfileIdentity>({
    id: useAppSelector(selectProfileId),
    avatar:
      AVATARS.find((avatar) => siblings.every((sibling) => sibling.avatar !== avatar)) ??
      AVATARS[0],
    nickname: '',
  });
  const [ageGroup, setAgeGroup] = useState(AGE_GROUPS[0]);
  const [step, setStep] = useState<'welcome' | 'chooseAvatar' | 'chooseAge'>(
    siblings.length > 0 ? 'chooseAvatar' : 'welcome',
  );
  useSpokenPhrase(step);

  /** Returns false on the first step, which has nothing before it. */
  function leaveStep(): boolean {
    if (step === 'welcome') return false;
    const previousSibling = siblings.find(({ id }) => id === previousProfileId) ?? siblings[0];
    if (step === 'chooseAge') setStep('chooseAvatar');
    else if (previousSibling) void switchProfile(previousSibling.id);
    else setStep('welcome');
    return true;
  }

  useHardwareBack(leaveStep);

  if (step === 'welcome') {
    return (
      <Screen
        footer={
          <Button label="Hi, Otto!" icon="arrow-right" onPress={() => setStep('chooseAvatar')} />
        }
      >
        <EmptyState
          pose="greeting"
          title="Welcome to Spellcomb"
          message="I'm Otto. I say the words, and you spell them!"
        />
        <Text variant="small" color={colors.textMuted} isCentered>
          No account. No ads. Works offline.
        </Text>
      </Screen>
    );
  }
  if (step === 'chooseAvatar') {
    return (
      <Screen
        key={step}
        header={
          <ScreenHeader title="Pick your picture" subtitle="Step 1 of 2" onBack={leaveStep} />
        }
        footer={
          <ContinueButton
            label="Next"
            isSmall={false}
            icon="arrow-right"
            onPress={() => setStep('chooseAge')}
          />
        }
      >
        <View style={styles.preview}>
          <AvatarImage avatar={identity.avatar} size={isShort ? 56 : 160} />
        </View>
        <IdentityForm identity={identity} onChange={setIdentity} />
      </Screen>
    );
  }
  const { level, answerMode } = ageGroup;
  return (
    <Screen
      key={step}
      header={<ScreenHeader title="How old are you?" subtitle="Step 2 of 2" onBack={leaveStep} />}
      footer={
        <ContinueButton
          label="Next"
          isSmall={false}
          icon="arrow-right"
          onPress={() => dispatch(profileCreated({ identity, level, answerMode }))}
        />
      }
    >
      {!isShort && (
        <View style={styles.preview}>
          <Otto pose="listening" size={160} />
        </View>
      )}
      {AGE_GROUPS.map((group) => (
        <OptionCard
          key={group.title}
          {...group}
          isSelected={group === ageGroup}
          onPress={() => setAgeGroup(group)}
        />
      ))}
      <Text variant="small" color={colors.textMuted} isCentered>
        This picks your first level. It changes as you play.
      </Text>
    </Screen>
  );
}

function ReadyStep() {
  useSpokenPhrase('readyToStart');

  function openListEditor(): void {
    router.replace('/');
    router.push('/list/new');
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label="Start spelling"
            icon="play"
            variant="honey"
            onPress={() => router.replace('/')}
          />
          <Button
            label="Paste this week's list"
            icon="clipboard"
            variant="soft"
            onPress={openListEditor}
          />
        </>
      }
    >
      <EmptyState
        pose="cheering"
        title="You're all set!"
        message="Play with Otto's words, or add your list from school."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
