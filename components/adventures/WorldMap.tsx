import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSpokenPhrase } from '@/components/audio/NarratorProvider';
import { PremiumPrompt } from '@/components/premium/PremiumPrompt';
import { useStartRound } from '@/components/round/useStartRound';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { WORLD_SCENES } from '@/constants/worldScenes';
import { WORLDS, type Stop } from '@/data/worlds';
import { STOPS_PER_WORLD, type WorldId } from '@/domain/adventure';
import { useAppSelector } from '@/store/hooks';
import { selectIsWorldLocked } from '@/store/selectors/premium';
import { selectAdventures } from '@/store/selectors/rewards';

import { StopMarker, type StopStatus } from './StopMarker';
import { TravelingOtto } from './TravelingOtto';
import { WorldBackdrop } from './WorldBackdrop';

export function WorldMap({ worldId }: { worldId: WorldId }) {
  const startRound = useStartRound();
  const { stopsDone } = useAppSelector(selectAdventures)[worldId];
  const isLocked = useAppSelector((state) => selectIsWorldLocked(state, worldId));
  const [blockedStop, setBlockedStop] = useState<Stop>();
  const closeSheet = (): void => setBlockedStop(undefined);
  const { stops } = WORLDS[worldId];
  const scene = WORLD_SCENES[worldId];

  function getStopStatus(stopIndex: number): StopStatus {
    if (stopIndex < stopsDone) return 'done';
    if (stopIndex > stopsDone) return 'locked';
    return isLocked ? 'premium' : 'current';
  }

  function startStop(stopIndex: number): void {
    closeSheet();
    startRound({ kind: 'adventure', worldId, stopIndex });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <WorldBackdrop scene={scene} />
      {stops.map((stop, stopIndex) => (
        <StopMarker
          key={stop.id}
          stop={stop}
          point={scene.trail.stops[stopIndex] ?? scene.trail.start}
          status={getStopStatus(stopIndex)}
          onPress={() =>
            isLocked || stopIndex > stopsDone ? setBlockedStop(stop) : startStop(stopIndex)
          }
        />
      ))}
      <TravelingOtto
        trail={scene.trail}
        stopIndex={Math.min(stopsDone, STOPS_PER_WORLD - 1)}
        pose={stopsDone === STOPS_PER_WORLD ? 'cheering' : 'greeting'}
      />
      {blockedStop && (
        <BottomSheet title={blockedStop.name} onClose={closeSheet}>
          {isLocked ? (
            <PremiumPrompt reason="world" onLeave={closeSheet} />
          ) : (
            <LockedStopMessage
              currentStopName={stops[stopsDone]?.name}
              onPlay={() => startStop(stopsDone)}
            />
          )}
        </BottomSheet>
      )}
    </View>
  );
}

function LockedStopMessage({
  currentStopName,
  onPlay,
}: {
  currentStopName?: string;
  onPlay: () => void;
}) {
  useSpokenPhrase('stopLocked');
  return (
    <>
      <MascotMessage
        pose="thinking"
        title="Not there yet"
        message="Otto visits the stops in order."
        isSmall
      />
      <Button label={`Play ${currentStopName}`} icon="play" onPress={onPlay} />
    </>
  );
}
