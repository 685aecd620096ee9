import { matchesSearchQuery } from '@/utils/text-search';

test.each(['', ' unsw ', 'kensington UNSW', 'ＵＮＳＷ', 'U.N.S.W', 'Kénsington, nsw'])(
  'the query %j matches',
  (query) => {
    expect(matchesSearchQuery('UNSW Kensington NSW', query)).toBe(true);
  },
);

test('a query with one missing word does not match', () => {
  expect(matchesSearchQuery('UNSW Kensington', 'unsw perth')).toBe(false);
});
