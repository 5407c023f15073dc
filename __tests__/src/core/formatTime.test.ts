import {
  formatDateTime,
  formatRelativeTime,
} from '../../../src/core/formatTime';

const NOW = Date.parse('2027-03-12T12:00:00');

test.each([
  ['2027-03-12T11:59:30', 'Just now'],
  ['2027-03-12T11:58:00', '2 min ago'],
  ['2027-03-12T08:30:00', '3 hr ago'],
  ['2027-03-11T23:00:00', 'Yesterday'],
  ['2027-03-08T09:00:00', 'Monday'],
  ['2027-03-05T09:00:00', 'Mar 5'],
  ['2026-12-28T09:00:00', 'Dec 28, 2026'],
  ['2027-04-01T09:00:00', 'Apr 1'],
])('formatRelativeTime formats %s as "%s"', (time, expected) => {
  expect(formatRelativeTime(Date.parse(time), NOW)).toBe(expected);
});

test('formatDateTime appends the time to the day', () => {
  expect(formatDateTime(Date.parse('2027-03-11T16:05:00'), NOW)).toBe(
    'Yesterday, 4:05 PM',
  );
});
