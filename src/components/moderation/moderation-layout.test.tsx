import { ModerationLayout } from '@/components/moderation/moderation-layout';
import { createUser } from '@/test/fixtures/user';
import { flushUpdates, renderScreen } from '@/test/render-screen';

test.each(['student', 'host'] as const)('a moderation link sends a %s home', async (role) => {
  const { getPathname } = renderScreen(<ModerationLayout />, {
    user: createUser({ role }),
    route: 'moderation/audit',
  });
  await flushUpdates();

  expect(getPathname()).toBe('/');
});
