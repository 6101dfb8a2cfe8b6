import dayjs from 'dayjs';

/** Formats `timeMs` as "Today", "Yesterday", "3 Jan" or, from a year before `todayMs`, "3 Jan 2025". */
export function formatRelativeDay(timeMs, todayMs) {
  const day = dayjs(timeMs).startOf('day');
  const today = dayjs(todayMs);
  if (day.isSame(today, 'day')) {
    return 'Today';
  }
  if (day.isSame(today.subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return day.format(today.diff(day, 'year') >= 1 ? 'D MMM YYYY' : 'D MMM');
}

/** Formats `timeMs` as "23:05" or, unless `is24Hour`, "11:05 pm". */
export const formatClockTime = (timeMs, is24Hour) =>
  dayjs(timeMs).format(is24Hour ? 'HH:mm' : 'h:mm a');
