import { parseDate } from '../../../../src/transfer/read/parseDate';
import { parseFile } from '../../../support/transfer';

test.each([
  '2024-03-25T14:30:00.000Z',
  '2024-03-25T20:00:00+05:30',
  '2024-03-25 09:30:00 -0500',
  '2024-03-25 14:30:00 UTC',
  'Mon, 25 Mar 2024 14:30:00 GMT',
  'Mon Mar 25 2024 15:30:00 GMT+0100 (Central European Standard Time)',
  '1711377000',
  '1711377000000',
])('%s is an exact instant', text => {
  expect(parseDate(text, null)).toBe(Date.UTC(2024, 2, 25, 14, 30));
});

test.each([
  '2024-03-25',
  '20240325',
  '2024/3/25',
  '2024年3月25日',
  '25/03/2024',
  '3/25/24',
  '25-03-2024',
  '25.03.2024',
  '25 March 2024',
  '25-Mar-24',
  'March 25th, 2024',
  '45376',
])('%s is a local date', text => {
  expect(parseDate(text, null)).toBe(new Date(2024, 2, 25).getTime());
});

test.each([
  '2024-03-25 18:00',
  '3/25/2024 6:00:00 PM',
  'March 25, 2024 at 6:00 pm',
  '45376.75',
])('%s is a local time', text => {
  expect(parseDate(text, null)).toBe(new Date(2024, 2, 25, 18).getTime());
});

test.each(['2024-02-30', '31/31/2024', '1969-01-01', '42', 'yesterday'])(
  '%s is invalid',
  text => {
    expect(() => parseDate(text, null)).toThrow(
      `The date “${text}” can’t be read`,
    );
  },
);

test('an equal day and month is not ambiguous', () => {
  expect(parseDate('5/5/2024', null)).toBe(new Date(2024, 4, 5).getTime());
});

describe('01/02/2024', () => {
  function parseDates(...dates) {
    return parseFile(
      'a.csv',
      `body,created\n${dates.map(date => `a,${date}`).join('\n')}`,
    );
  }

  test.each([
    ['25/12/2023', new Date(2024, 1, 1)],
    ['12/25/2023', new Date(2024, 0, 2)],
  ])(
    'follows the order that %s proves for the file',
    async (otherDate, expectedDate) => {
      const { prompts } = await parseDates('01/02/2024', otherDate);

      expect(prompts[0].createdAt).toBe(expectedDate.getTime());
    },
  );

  test.each([
    ['proves no order', ['2023-12-25']],
    ['uses both orders', ['25/12/2023', '12/25/2023']],
  ])('is an error when the file %s', async (_case, otherDates) => {
    const { errors } = await parseDates('01/02/2024', ...otherDates);

    expect(errors).toEqual([
      {
        rowNumber: 2,
        reason: expect.stringContaining('“01/02/2024” is ambiguous'),
      },
    ]);
  });
});
