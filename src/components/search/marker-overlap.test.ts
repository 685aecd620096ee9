import { offsetCoordinates } from '@/utils/geometry';

import { groupMarkers } from './marker-overlap';

const ORIGIN = { lat: -33.92, lng: 151.23 };

function createListing(east: number, north = 0) {
  return { approximateLocation: offsetCoordinates(ORIGIN, { east, north }) };
}

function getVariants(listings: ReturnType<typeof createListing>[], metersPerPoint: number) {
  return groupMarkers(listings, metersPerPoint).map(({ variant }) => variant);
}

test('the later of two overlapping labels becomes a dot', () => {
  const [first, second] = [createListing(0), createListing(500)];

  expect(groupMarkers([first, second], 10)).toEqual([
    { listings: [first], variant: 'label' },
    { listings: [second], variant: 'dot' },
  ]);
});

test('zooming in separates two labels', () => {
  expect(getVariants([createListing(0), createListing(500)], 5)).toEqual(['label', 'label']);
});

test('labels need less vertical than horizontal distance', () => {
  expect(getVariants([createListing(0), createListing(0, 500)], 10)).toEqual(['label', 'label']);
});

test('a dot does not displace a label', () => {
  const listings = [createListing(0), createListing(500), createListing(1000)];

  expect(getVariants(listings, 10)).toEqual(['label', 'label', 'dot']);
});

test('a listing under a label joins its group', () => {
  const listings = [createListing(0), createListing(100)];

  expect(groupMarkers(listings, 10)).toEqual([{ listings, variant: 'label' }]);
});

test('a listing under a later label joins its group', () => {
  const [first, second, third] = [createListing(0), createListing(500), createListing(700)];

  expect(groupMarkers([first, second, third], 10)[1]?.listings).toEqual([third, second]);
});
