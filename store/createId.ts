import type { Services } from '@/services/types';

/** Returns a short ID that is unique on this device. */
export function createId({ clock, random }: Services): string {
  const timePart = Date.parse(clock.getLocalTime().timestamp).toString(36);
  return timePart + random().toString(36).slice(2, 8);
}
