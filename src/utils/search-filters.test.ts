import { createCampus, createSuburb } from '@/test/fixtures/listing';
import {
  applyCampus,
  applySuburb,
  EMPTY_FILTERS,
  resolveSort,
  type SearchCriteria,
} from '@/utils/search-filters';

const SYDNEY_CAMPUS = createCampus();
const PERTH_SUBURB = createSuburb({ name: 'Nedlands', state: 'WA', lat: -31.98, lng: 115.8 });
const CRITERIA: SearchCriteria = {
  ...EMPTY_FILTERS,
  campusId: SYDNEY_CAMPUS.id,
  state: 'NSW',
  maxCommuteMinutes: 30,
};

test('a suburb far from the campus replaces the campus', () => {
  const actual = applySuburb(CRITERIA, PERTH_SUBURB, SYDNEY_CAMPUS);

  expect(actual).toMatchObject({
    suburb: PERTH_SUBURB,
    state: 'WA',
    campusId: null,
    maxCommuteMinutes: null,
  });
});

test('a campus far from the suburb clears the suburb', () => {
  const actual = applyCampus({ ...CRITERIA, suburb: PERTH_SUBURB }, SYDNEY_CAMPUS);

  expect(actual.suburb).toBeNull();
});

test.each(['commute', 'distance'] as const)(
  'the %s sort needs something to measure from',
  (sort) => {
    expect(resolveSort(sort, null, null)).toBe('newest');
  },
);
