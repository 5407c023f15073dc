import fc from 'fast-check';
import { validate as isUuid } from 'uuid';
import { createCopyId, hasSameOrigin } from '../../../src/core/copyIds';

const uuid = fc.uuid({ version: 4 });

test('the origin key of a stored id never changes', () => {
  expect(
    createCopyId(
      '0f8c2a6e-3b1d-4c57-9e40-7a5d1b2c3e4f',
      '11111111-2222-4333-9444-555555555555',
    ),
  ).toBe('11111111-2222-8333-9444-a397516d3b27');
});

test('a copy of a copy is a UUID with the origin of the first record', () => {
  fc.assert(
    fc.property(uuid, uuid, uuid, (originalId, firstRandom, secondRandom) => {
      const copyId = createCopyId(
        createCopyId(originalId, firstRandom),
        secondRandom,
      );
      expect(isUuid(copyId)).toBe(true);
      expect(hasSameOrigin(copyId, originalId)).toBe(true);
    }),
  );
});

test('originals whose ids end alike have different origins', () => {
  expect(
    hasSameOrigin(
      'aaaaaaaa-0000-4000-8000-000000000000',
      'bbbbbbbb-0000-4000-8000-000000000000',
    ),
  ).toBe(false);
});
