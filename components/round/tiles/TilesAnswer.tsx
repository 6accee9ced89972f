import without from 'lodash/without';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNarrator } from '@/components/audio/NarratorProvider';
import { useServices } from '@/components/shell/ServicesContext';
import { screenStyles } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { layout } from '@/constants/tokens';
import { getCharacterName } from '@/domain/spelling';
import { dealTiles, DISTRACTOR_COUNT } from '@/domain/tiles';

import { AnswerArea } from '../AnswerArea';
import type { AnswerAreaProps } from '../answerModes';
import { LetterHexagon } from '../LetterHexagon';
import { LetterTray, TRAY_GAP, TRAY_INSET, TrayText } from '../LetterTray';
import { CheckBar, RoundPanel } from '../RoundPanel';
import { useRoundSizes } from '../useRoundSizes';
import { TileBank } from './TileBank';

export function TilesAnswer({ prompt, modeButton, onCheck }: AnswerAreaProps) {
  const narrator = useNarrator();
  const { random } = useServices();
  const { contentWidth } = useLayoutMetrics();
  const { placedTileWidth } = useRoundSizes();
  const [tiles] = useState(() => dealTiles(prompt, random));
  const [placedIndexes, setPlacedIndexes] = useState<number[]>([]);
  const placedTiles = placedIndexes.map((index) => ({ index, letter: tiles[index] ?? '' }));
  const answer = placedTiles.map(({ letter }) => letter).join('');

  const slotCount = Math.max(tiles.length - DISTRACTOR_COUNT, placedIndexes.length);
  const placedWidth = Math.min((contentWidth - TRAY_INSET) / slotCount - TRAY_GAP, placedTileWidth);
  const isShownAsText = placedWidth + TRAY_GAP < layout.touchTarget;

  function toggleTile(index: number): void {
    setPlacedIndexes((indexes) =>
      indexes.includes(index) ? without(indexes, index) : [...indexes, index],
    );
    narrator.playTapFeedback();
  }

  return (
    <>
      <View style={[screenStyles.column, styles.tray]}>
        {isShownAsText ? (
          <LetterTray
            isEmpty={answer === ''}
            onRemoveLast={() => setPlacedIndexes(placedIndexes.slice(0, -1))}
          >
            <TrayText text={answer} />
          </LetterTray>
        ) : (
          <LetterTray isEmpty={answer === ''}>
            {placedTiles.map(({ index, letter }) => (
              <Touchable
                key={index}
                label={`Put back ${getCharacterName(letter)}`}
                hitSlop={TRAY_GAP / 2}
                onPress={() => toggleTile(index)}
              >
                <LetterHexagon letter={letter} width={placedWidth} />
              </Touchable>
            ))}
          </LetterTray>
        )}
      </View>
      <AnswerArea minHeight={120}>
        <TileBank tiles={tiles} placedIndexes={placedIndexes} onTilePress={toggleTile} />
      </AnswerArea>
      <RoundPanel>
        <CheckBar
          modeButton={modeButton}
          isDisabled={answer === ''}
          onPress={() => onCheck(answer)}
        />
      </RoundPanel>
    </>
  );
}

const styles = StyleSheet.create({
  tray: { paddingTop: 6 },
});
