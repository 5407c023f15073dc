import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "Dec 28", with the year when it is not the current one. */
export function formatDate(time: number, now: number = Date.now()): string {
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy');
}

function formatDay(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) {
    return 'Today';
  }
  if (daysAgo === 1) {
    return 'Yesterday';
  }
  return daysAgo > 1 && daysAgo < 7
    ? format(time, 'EEEE')
    : formatDate(time, now);
}

/** "Just now", "2 min ago", "3 hr ago", "Yesterday", "Monday" or "Dec 28". */
export function formatRelativeTime(
  time: number,
  now: number = Date.now(),
): string {
  const minutesAgo = differenceInMinutes(now, time);
  if (minutesAgo === 0) {
    return 'Just now';
  }
  if (minutesAgo > 0 && minutesAgo < 60) {
    return `${minutesAgo} min ago`;
  }
  if (minutesAgo > 0 && differenceInCalendarDays(now, time) === 0) {
    return `${Math.floor(minutesAgo / 60)} hr ago`;
  }
  return formatDay(time, now);
}

/** "Today, 9:39 AM". */
export function formatDateTime(time: number, now: number = Date.now()): string {
  return `${formatDay(time, now)}, ${format(time, 'h:mm a')}`;
}
