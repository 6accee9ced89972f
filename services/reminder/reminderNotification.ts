export const REMINDER_CONTENT = {
  title: 'Time to spell with Otto',
  body: 'Today’s words are ready whenever you are.',
};

const TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/;

export function parseReminderTime(time: string): { hour: number; minute: number } {
  const match = TIME_PATTERN.exec(time);
  if (!match) throw new RangeError(`time must have the format "HH:mm", received "${time}"`);
  return { hour: Number(match[1]), minute: Number(match[2]) };
}
