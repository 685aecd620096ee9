import { addDays, format } from 'date-fns';

import { listSuburbs, saveRoommateProfile, type RoommateProfileContent } from '@/api/generated';

import type { TestUser } from './users';

/** Saves a roommate profile for one suburb in NSW, visible by default. */
export async function saveProfile(
  { client, user }: TestUser,
  suburbName: string,
  overrides: Partial<RoommateProfileContent> = {},
) {
  const { data } = await listSuburbs({ client, query: { query: suburbName, state: 'NSW' } });
  await saveRoommateProfile({
    client,
    body: {
      budgetWeeklyMax: 300,
      suburbIds: data.items.slice(0, 1).map((suburb) => suburb.id),
      languages: [user.language],
      lifestyle: ['tidy'],
      moveIn: format(addDays(new Date(), 30), 'yyyy-MM-dd'),
      visible: true,
      ...overrides,
    },
  });
}
