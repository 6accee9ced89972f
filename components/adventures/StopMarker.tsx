import { StyleSheet, View } from 'react-native';

import { Hexagon } from '@/components/ui/Hexagon';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PulseView } from '@/components/ui/motion/PulseView';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/tokens';
import type { ScenePoint } from '@/constants/worldScenes';
import type { Stop } from '@/data/worlds';

import { getScenePosition, useSceneScale } from './sceneLayout';

export type StopStatus = 'done' | 'current' | 'locked' | 'premium';

const APPEARANCES: Record<
  StopStatus,
  { color: string; edgeColor: string; icon: IconName; width: number }
> = {
  done: { color: colors.correct.solid, edgeColor: colors.correct.text, icon: 'check', width: 66 },
  current: { color: colors.primary.solid, edgeColor: colors.primary.edge, icon: 'play', width: 80 },
  locked: { color: colors.card, edgeColor: colors.border, icon: 'lock', width: 66 },
  premium: { color: colors.rank.solid, edgeColor: colors.rank.edge, icon: 'lock', width: 80 },
};

const CONTAINER_WIDTH = 180;

type StopMarkerProps = { stop: Stop; point: ScenePoint; status: StopStatus; onPress: () => void };

export function StopMarker({ stop, point, status, onPress }: StopMarkerProps) {
  const { icon, color, edgeColor } = APPEARANCES[status];
  const width = APPEARANCES[status].width * useSceneScale();
  return (
    <View style={[styles.container, getScenePosition(point, CONTAINER_WIDTH, width * 1.2)]}>
      <Touchable
        label={`${stop.name}, ${stop.words.length} words, ${status}`}
        onPress={onPress}
        style={styles.marker}
      >
        <PulseView maxScale={1.06} isActive={status === 'current'}>
          <Hexagon width={width} color={color} edgeColor={edgeColor}>
            <Hexagon width={width * 0.78} color={colors.card}>
              <Picture name={status === 'premium' ? 'crown' : stop.picture} size={width * 0.56} />
            </Hexagon>
          </Hexagon>
          <View style={[styles.status, status !== 'locked' && { backgroundColor: edgeColor }]}>
            <Icon name={icon} size={14} color={colors.textOnDark} />
          </View>
        </PulseView>
        <View style={styles.name}>
          <Text variant="tab" isCentered maxFontSizeMultiplier={1.3}>
            {stop.name}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', width: CONTAINER_WIDTH, pointerEvents: 'box-none' },
  marker: { alignItems: 'center', gap: 2 },
  status: {
    position: 'absolute',
    top: -4,
    right: -12,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.full,
    backgroundColor: colors.darkTrack,
  },
  name: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
});
