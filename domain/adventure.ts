import * as z from 'zod';

export const STOPS_PER_WORLD = 4;

export const worldIdSchema = z.enum(['meadow', 'moonlight', 'rainbow']);

export const adventuresSchema = z.record(
  worldIdSchema,
  z.object({ stopsDone: z.int().min(0).max(STOPS_PER_WORLD), isFinaleSeen: z.boolean() }),
);

export type WorldId = z.infer<typeof worldIdSchema>;
export type Adventures = z.infer<typeof adventuresSchema>;

const NOT_STARTED = { stopsDone: 0, isFinaleSeen: false };

export const INITIAL_ADVENTURES: Adventures = {
  meadow: NOT_STARTED,
  moonlight: NOT_STARTED,
  rainbow: NOT_STARTED,
};

export function completeStop(
  adventures: Adventures,
  worldId: WorldId,
  stopIndex: number,
): Adventures {
  const world = adventures[worldId];
  return {
    ...adventures,
    [worldId]: { ...world, stopsDone: Math.max(world.stopsDone, stopIndex + 1) },
  };
}
