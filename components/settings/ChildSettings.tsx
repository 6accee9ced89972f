import { router } from 'expo-router';
import { useState } from 'react';

import { ANSWER_MODES } from '@/components/round/answerModes';
import { AnswerModeSheet } from '@/components/round/AnswerModeSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { OptionCard } from '@/components/ui/OptionCard';
import { RowGroup, ValueRow } from '@/components/ui/RowGroup';
import { LEVELS } from '@/data/levels';
import { getDisplayName } from '@/domain/profileIndex';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectActiveIdentity,
  selectIdentities,
  selectProfile,
  selectSettings,
} from '@/store/selectors/base';
import { defaultModeChanged, levelChosen } from '@/store/slices/profile';

export function ChildSettings() {
  const dispatch = useAppDispatch();
  const identity = useAppSelector(selectActiveIdentity);
  const childNames = useAppSelector(selectIdentities).map(getDisplayName);
  const profile = useAppSelector(selectProfile);
  const { speechOn } = useAppSelector(selectSettings);
  const [sheet, setSheet] = useState<'level' | 'mode'>();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <>
      <RowGroup>
        <ValueRow
          icon="users"
          title="Children"
          description={childNames.join(', ')}
          onPress={() => router.navigate('/children')}
        />
      </RowGroup>
      <RowGroup title={identity && `For ${getDisplayName(identity)}`}>
        <ValueRow
          icon="bar-chart"
          title="Level"
          value={String(profile.level)}
          onPress={() => setSheet('level')}
        />
        <ValueRow
          icon="edit-3"
          title="Answer mode"
          description={
            profile.answerMode === 'speak' && !speechOn
              ? 'Turn on speech recognition below.'
              : undefined
          }
          value={ANSWER_MODES[profile.answerMode].name}
          onPress={() => setSheet('mode')}
        />
      </RowGroup>
      {sheet === 'mode' && (
        <AnswerModeSheet
          selectedMode={profile.answerMode}
          onSelect={(mode) => dispatch(defaultModeChanged(mode))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'level' && (
        <BottomSheet title="Level" onClose={closeSheet}>
          {LEVELS.map(({ level, name, picture }) => (
            <OptionCard
              key={level}
              title={`Level ${level}`}
              subtitle={name}
              picture={picture}
              isSelected={level === profile.level}
              onPress={() => {
                if (level !== profile.level) dispatch(levelChosen(level));
                closeSheet();
              }}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
