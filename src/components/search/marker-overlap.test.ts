import { offsetCoordinates } from '@/utils/geometry';

import { findOverlappingIds } from './marker-overlap';

const ORIGIN = { lat: -33.92, lng: 151.23 };

function createListing(id: string, east: number, north = 0) {
  return { id, approximateLocation: offsetCoordinates(ORIGIN, { east, north }) };
}

test('the later of two overlapping labels is returned', () => {
  const listings = [createListing('first', 0), createListing('second', 400)];

  expect(findOverlappingIds(listings, 10)).toEqual(new Set(['second']));
});

test('zooming in separates two labels', () => {
  const listings = [createListing('first', 0), createListing('second', 400)];

  expect(findOverlappingIds(listings, 5)).toEqual(new Set());
});

test('labels need less vertical than horizontal distance', () => {
  const listings = [createListing('first', 0), createListing('second', 0, 400)];

  expect(findOverlappingIds(listings, 10)).toEqual(new Set());
});

test('a hidden label does not hide another', () => {
  const listings = [
    createListing('first', 0),
    createListing('second', 400),
    createListing('third', 800),
  ];

  expect(findOverlappingIds(listings, 10)).toEqual(new Set(['second']));
});
