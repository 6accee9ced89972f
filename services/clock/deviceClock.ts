import { createLocalTime } from '@/domain/calendar';

import type { Clock } from './types';

export const deviceClock: Clock = {
  getLocalTime() {
    const now = new Date();
    return createLocalTime(now, -now.getTimezoneOffset());
  },
};
