import { onlineManager, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getHealth, listCampuses } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useUpdateCurrentUser } from '@/queries/use-current-user';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi, mockApiNetworkError } from '@/test/mock-api';
import { mockBackButton } from '@/test/mock-back-button';
import { flushUpdates, renderScreen } from '@/test/render-screen';

const OFFLINE_TITLE = 'You’re offline';

function QueryScreen({ isBackground }: { isBackground?: boolean }) {
  const query = useQuery({
    queryKey: ['health'],
    queryFn: async () => (await getHealth()).data,
    meta: { isBackground },
  });
  const { refresh } = usePullToRefresh(query.refetch);

  return (
    <>
      <Text>Health: {query.data?.status}</Text>
      <Button label="Refresh" onPress={refresh} />
    </>
  );
}

function PagedScreen() {
  const query = useInfiniteQuery({
    queryKey: ['pages'],
    queryFn: async () => (await listCampuses()).data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });

  return <Button label={`Pages: ${query.data?.pages.length}`} onPress={query.fetchNextPage} />;
}

function MutationScreen() {
  const update = useUpdateCurrentUser();

  return (
    <Button label={`Save: ${update.status}`} onPress={() => update.mutate({ bio: 'Hello' })} />
  );
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates(10);
}

async function renderLoadedQuery() {
  mockApi('GET /healthz', { status: 'ok' });
  const result = renderScreen(<QueryScreen />);
  await screen.findByText('Health: ok');
  mockApiNetworkError('GET /healthz');
  return result;
}

beforeEach(() => onlineManager.setOnline(true));

test('Retry repeats a failed first load and closes the screen', async () => {
  mockApiNetworkError('GET /healthz');
  renderScreen(<QueryScreen />);
  await screen.findByText(OFFLINE_TITLE);

  mockApi('GET /healthz', { status: 'ok' });
  await pressButton('Retry');

  expect(await screen.findByText('Health: ok')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
});

test('a Retry that fails again says so', async () => {
  mockApiNetworkError('GET /healthz');
  renderScreen(<QueryScreen />);

  await pressButton('Retry');

  expect(await screen.findByText(/Still no connection/)).toBeOnTheScreen();
});

test('Retry fetches the next page that failed', async () => {
  mockApi('GET /campuses', createPage([], 'cursor'));
  renderScreen(<PagedScreen />);
  await screen.findByText('Pages: 1');
  mockApiNetworkError('GET /campuses');
  await pressButton('Pages: 1');

  mockApi('GET /campuses', createPage([]));
  await pressButton('Retry');

  expect(await screen.findByText('Pages: 2')).toBeOnTheScreen();
});

test('Retry resends a write, also after a failed Retry, and its caller succeeds', async () => {
  mockApiNetworkError('PATCH /me');
  renderScreen(<MutationScreen />);
  await pressButton(/Save/);
  await pressButton('Retry');

  const requestSpy = mockApi('PATCH /me', createUser());
  await pressButton('Retry');

  expect(await screen.findByText('Save: success')).toBeOnTheScreen();
  expect(requestSpy.mock.calls.map(([request]) => request.body)).toEqual([{ bio: 'Hello' }]);
});

test('closing the screen fails the pending write', async () => {
  mockApiNetworkError('PATCH /me');
  renderScreen(<MutationScreen />);
  await pressButton(/Save/);

  await pressButton('Close');

  expect(await screen.findByText('Save: error')).toBeOnTheScreen();
});

test('a failed pull to refresh opens the screen', async () => {
  await renderLoadedQuery();

  await pressButton('Refresh');

  expect(await screen.findByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test('a failed background refetch does not open the screen', async () => {
  const { queryClient } = await renderLoadedQuery();

  await act(() => queryClient.invalidateQueries({ queryKey: ['health'] }));

  expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
});

test('a failed background query does not open the screen', async () => {
  const requestSpy = mockApiNetworkError('GET /healthz');
  renderScreen(<QueryScreen isBackground />);

  await flushUpdates(10);

  expect(requestSpy).toHaveBeenCalled();
  expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
});

test('data loads when the device reports no connection but the API responds', async () => {
  onlineManager.setOnline(false);
  mockApi('GET /healthz', { status: 'ok' });

  renderScreen(<QueryScreen />);

  expect(await screen.findByText('Health: ok')).toBeOnTheScreen();
});

test('Android back closes the screen', async () => {
  const pressBack = mockBackButton();
  mockApiNetworkError('GET /healthz');
  renderScreen(<QueryScreen />);
  await screen.findByText(OFFLINE_TITLE);

  pressBack();

  expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
});
