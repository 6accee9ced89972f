export type TwelveHourTime = { hour: number; minute: number; period: 'AM' | 'PM' };

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Parses a 24-hour "HH:mm" `time`. */
export function parseTime(time: string): TwelveHourTime {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return { hour: hour % 12 || 12, minute, period: hour < 12 ? 'AM' : 'PM' };
}

/** Returns the 24-hour "HH:mm" form. */
export function serializeTime({ hour, minute, period }: TwelveHourTime): string {
  return `${padTwoDigits((hour % 12) + (period === 'PM' ? 12 : 0))}:${padTwoDigits(minute)}`;
}

export function formatTime({ hour, minute, period }: TwelveHourTime): string {
  return `${hour}:${padTwoDigits(minute)} ${period}`;
}
