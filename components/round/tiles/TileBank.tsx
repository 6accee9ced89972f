import { StyleSheet, View } from 'react-native';

import { Hexagon, HEXAGON_ASPECT_RATIO } from '@/components/ui/Hexagon';
import { Touchable } from '@/components/ui/Touchable';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { getCharacterName } from '@/domain/spelling';

import { LetterHexagon } from '../LetterHexagon';
import { useRoundSizes } from '../useRoundSizes';

const MAX_LARGE_TILE_COUNT = 14;
const SMALL_TILE_RATIO = 0.72;
const MIN_TILE_WIDTH = 48;
const GAP_RATIO = 0.14;
const ROW_PITCH_RATIO = 0.93;

type TileBankProps = {
  tiles: string[];
  placedIndexes: number[];
  onTilePress: (index: number) => void;
};

/** Each pair of rows shares `rowPairSize` cells, and its second row is offset by half a cell. */
function getHoneycombCell(index: number, rowPairSize: number): { row: number; column: number } {
  const columnCount = Math.ceil(rowPairSize / 2);
  const row = 2 * Math.floor(index / rowPairSize);
  const column = index % rowPairSize;
  return column < columnCount
    ? { row, column }
    : { row: row + 1, column: column - columnCount + 0.5 };
}

export function TileBank({ tiles, placedIndexes, onTilePress }: TileBankProps) {
  const { contentWidth } = useLayoutMetrics();
  const scale = tiles.length > MAX_LARGE_TILE_COUNT ? SMALL_TILE_RATIO : 1;
  const width = Math.max(useRoundSizes().tileWidth * scale, MIN_TILE_WIDTH);
  const gap = width * GAP_RATIO;
  const columnPitch = width + gap;
  const rowPitch = columnPitch * ROW_PITCH_RATIO;
  const rowPairSize = Math.min(
    Math.floor((2 * (contentWidth + gap)) / columnPitch) - 1,
    tiles.length,
  );
  const size = {
    width: ((rowPairSize + 1) / 2) * columnPitch - gap,
    height:
      getHoneycombCell(tiles.length - 1, rowPairSize).row * rowPitch + width * HEXAGON_ASPECT_RATIO,
  };

  return (
    <View style={[styles.bank, size]}>
      {tiles.map((letter, index) => {
        const { row, column } = getHoneycombCell(index, rowPairSize);
        return (
          <View
            key={index}
            style={[styles.cell, { left: column * columnPitch, top: row * rowPitch }]}
          >
            {placedIndexes.includes(index) ? (
              <Hexagon width={width} />
            ) : (
              <Touchable
                label={`Tile ${getCharacterName(letter)}`}
                onPress={() => onTilePress(index)}
              >
                <LetterHexagon letter={letter} width={width} />
              </Touchable>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bank: { alignSelf: 'center', marginVertical: 'auto' },
  cell: { position: 'absolute' },
});
