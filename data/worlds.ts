import type { PictureName } from '@/constants/pictures';
import type { WorldId } from '@/domain/adventure';

import stops from './stops.json';

export type Stop = { id: string; name: string; picture: PictureName; words: string[] };

export type World = {
  id: WorldId;
  name: string;
  picture: PictureName;
  finaleMessage: string;
  stops: Stop[];
};

function listStops(worldId: WorldId): Stop[] {
  return stops
    .filter((stop) => stop.worldId === worldId)
    .map((stop) => ({ ...stop, picture: stop.picture as PictureName }));
}

export const WORLDS: Record<WorldId, World> = {
  meadow: {
    id: 'meadow',
    name: 'Meadow',
    picture: 'sunflower',
    finaleMessage: 'You flew Otto across the whole meadow, and every flower is in bloom.',
    stops: listStops('meadow'),
  },
  moonlight: {
    id: 'moonlight',
    name: 'Moonlight',
    picture: 'crescentMoon',
    finaleMessage: 'Your words lit the way, and Otto is safely through the forest.',
    stops: listStops('moonlight'),
  },
  rainbow: {
    id: 'rainbow',
    name: 'Rainbow',
    picture: 'rainbow',
    finaleMessage: 'You and Otto found the golden honey at the end of the rainbow.',
    stops: listStops('rainbow'),
  },
};
