import { AxiosError } from 'axios';

import { getCurrentUser, updateCurrentUser } from '@/api/generated';
import { getErrorMessage } from '@/i18n/error-message';
import { useOfflineStore } from '@/stores/offline-store';
import { setSessionToken, useSessionStore } from '@/stores/session-store';
import { apiMock, mockApi, mockApiNetworkError, mockApiProblem } from '@/test/mock-api';

test('a request carries the session token', async () => {
  setSessionToken('token-1');
  mockApi('GET /me', {});

  await getCurrentUser();

  expect(apiMock.history.get[0]?.headers?.Authorization).toBe('Bearer token-1');
});

test('a request has a timeout of 15 seconds', async () => {
  mockApi('GET /me', {});

  await getCurrentUser();

  expect(apiMock.history.get[0]?.timeout).toBe(15_000);
});

test('a timeout is not reported as being offline', async () => {
  mockApiNetworkError('PATCH /me', AxiosError.ETIMEDOUT);

  await expect(updateCurrentUser({ body: {} })).rejects.toMatchObject({ code: 'request_timeout' });
});

test('a validation problem is described by its field error', async () => {
  mockApiProblem('PATCH /me', 'validation_failed', {
    errors: [{ field: 'bio', code: 'field_too_long', parameters: { maximum: 500 } }],
  });

  const actual = await updateCurrentUser({ body: {} }).catch(getErrorMessage);

  expect(actual).toBe('Use 500 characters or fewer.');
});

test('an error code from a newer server gets the general message', async () => {
  apiMock.onGet().reply(409, { status: 409, code: 'added_in_a_later_version' });

  const actual = await getCurrentUser().catch(getErrorMessage);

  expect(actual).toBe('Something went wrong on our side. Please try again.');
});

test('a proxy error page is reported as the service being unavailable', async () => {
  apiMock.onGet().reply(502, '<html>Bad Gateway</html>');

  await expect(getCurrentUser()).rejects.toMatchObject({
    code: 'service_unavailable',
    status: 502,
  });
});

test('a 401 ends the session', async () => {
  setSessionToken('token-1');
  mockApiProblem('GET /me', 'unauthenticated', { status: 401 });

  await getCurrentUser({ throwOnError: false });

  expect(useSessionStore.getState()).toEqual({ token: null, isExpired: true });
});

test('a late 401 for an earlier session leaves the current session', async () => {
  setSessionToken('token-1');
  apiMock.onGet().reply(() => {
    setSessionToken('token-2');
    return [401, { status: 401, code: 'unauthenticated' }];
  });

  await getCurrentUser({ throwOnError: false });

  expect(useSessionStore.getState().token).toBe('token-2');
});

test('a background write does not open the offline screen', async () => {
  mockApiNetworkError('PATCH /me');

  await updateCurrentUser({ body: {}, isBackground: true, throwOnError: false });

  expect(useOfflineStore.getState().isOpen).toBe(false);
});
