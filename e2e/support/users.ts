import { randomInt } from 'node:crypto';

import {
  listCampuses,
  requestSignInCode,
  updateCurrentUser,
  verifySignInCode,
  type Campus,
  type Session,
  type UserUpdate,
} from '@/api/generated';
import { createClient, type Client } from '@/api/generated/client';

import type { TestLoginName } from '../../dev/test-logins';
import { API_URL } from './servers';

/** `client` calls the API as this user: `getListing({ client: user.client, path: { id } })`. */
export type TestUser = Session & { client: Client };

type Registration = Pick<UserUpdate, 'displayName' | 'language' | 'role' | 'gender' | 'bio'> & {
  campusName?: string;
  isVerified?: boolean;
};

export function createApiClient(token?: string): Client {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createClient({ baseURL: API_URL, headers, proxy: false, throwOnError: true });
  client.instance.interceptors.response.use(undefined, (error) => {
    const { config, response, message } = error;
    throw new Error(
      `${config?.method} ${config?.url}: ${message} ${JSON.stringify(response?.data)}`,
    );
  });
  return client;
}

const anonymousClient = createApiClient();

function toTestUser(session: Session): TestUser {
  return { ...session, client: createApiClient(session.token) };
}

/** The development server sends no SMS, so any valid mobile number will do. */
export function createPhone(): string {
  return `+6141${randomInt(1_000_000, 10_000_000)}`;
}

/** Returns the last code that the development server sent to a phone number or email address. */
export async function readCode(channel: 'sms' | 'mail', recipient: string): Promise<string> {
  const { data } = await anonymousClient.instance.get<
    { to: string; text?: string; body?: string }[]
  >(`/dev/${channel}`);
  const message = data.findLast(({ to }) => to === recipient);
  const code = (message?.text ?? message?.body)?.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`/dev/${channel} has no code for recipient ${recipient}`);
  return code;
}

export async function findCampus(name: string): Promise<Campus> {
  const { data } = await listCampuses({ client: anonymousClient });
  const campus = data.items.find((item) => item.name === name);
  if (!campus) throw new Error(`no campus has name ${name}`);
  return campus;
}

export async function signIn(phone: string): Promise<TestUser> {
  await requestSignInCode({ client: anonymousClient, body: { phone } });
  const code = await readCode('sms', phone);
  const { data } = await verifySignInCode({ client: anonymousClient, body: { phone, code } });
  return toTestUser(data);
}

/** Returns a seeded account's shared session, which a test must not sign out or change. */
export function getTestLogin(name: TestLoginName): TestUser {
  const sessions = JSON.parse(process.env.E2E_SESSIONS ?? '{}') as Record<TestLoginName, Session>;
  return toTestUser(sessions[name]);
}

/** Creates an onboarded account: by default, a verified English-speaking student at UNSW. */
export async function registerUser({
  campusName = 'UNSW Kensington',
  isVerified = true,
  ...profile
}: Registration = {}): Promise<TestUser> {
  const { token, client } = await signIn(createPhone());
  const campus = await findCampus(campusName);
  const { data: user } = await updateCurrentUser({
    client,
    body: {
      displayName: 'Sam Lee',
      role: 'student',
      language: 'en',
      campusId: campus.id,
      isAdult: true,
      ...profile,
    },
  });
  if (!isVerified) return { token, client, user };

  await client.instance.post(`/dev/users/${user.id}/verify`);
  return { token, client, user: { ...user, idStatus: 'verified' } };
}
