import type { LocalTime } from '@/domain/calendar';

export type Clock = { getLocalTime(): LocalTime };
