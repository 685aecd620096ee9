import { Agent } from 'node:http';

import axios from 'axios';

import { TEST_LOGINS } from '../../dev/test-logins';
import { PREVIEW_URL } from './servers';
import { signIn } from './users';

/** Metro builds on the first request, which would otherwise count towards a test's timeout. */
async function buildPreviewBundle(): Promise<void> {
  // The global agent's kept-alive connection may have been closed while the test files were loading.
  const preview = axios.create({
    baseURL: PREVIEW_URL,
    httpAgent: new Agent(),
    proxy: false,
    validateStatus: null,
  });
  const { data: html } = await preview.get<string>('/');
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${PREVIEW_URL} has no script element`);

  const { status, data } = await preview.get<{ message?: string }>(bundlePath);
  if (status !== 200) throw new Error(`Metro returned status ${status}: ${data.message}`);
}

/** A new code invalidates the previous one, so workers cannot sign in to one account themselves. */
async function signInTestLogins(): Promise<void> {
  const sessions = await Promise.all(
    Object.entries(TEST_LOGINS).map(async ([name, { phone }]) => {
      const { token, user } = await signIn(phone);
      return [name, { token, user }];
    }),
  );
  process.env.E2E_SESSIONS = JSON.stringify(Object.fromEntries(sessions));
}

export default async function setUpServers(): Promise<void> {
  await Promise.all([buildPreviewBundle(), signInTestLogins()]);
}
