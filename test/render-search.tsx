import { fireEvent, screen } from '@testing-library/react-native';

import type { User } from '@/api/generated';
import { SearchScreen } from '@/components/search/search-screen';
import { createCampus } from '@/test/fixtures/listing';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

export const SYDNEY_CAMPUS = createCampus();
export const PERTH_CAMPUS = createCampus({
  id: '55555555-5555-4555-8555-555555555555',
  name: 'UWA Crawley',
  university: 'University of Western Australia',
  shortName: 'UWA',
  suburb: 'Crawley',
  state: 'WA',
  lat: -31.98,
  lng: 115.818,
});

/** Renders Search for a student of the Sydney campus. The caller mocks `GET /listings`. */
export async function renderSearch(userOverrides: Partial<User> = {}) {
  mockApi('GET /campuses', createPage([SYDNEY_CAMPUS, PERTH_CAMPUS]));
  const view = renderScreen(<SearchScreen />, {
    user: createUser({ campusId: SYDNEY_CAMPUS.id, ...userOverrides }),
  });
  await flushUpdates(100);
  return view;
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates(100);
}
