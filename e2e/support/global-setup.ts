import { TEST_LOGINS } from '../../dev/test-logins';
import { signIn } from './users';

/** A new code invalidates the previous one, so workers cannot sign in to one account themselves. */
export default async function signInTestLogins(): Promise<void> {
  const sessions = await Promise.all(
    Object.entries(TEST_LOGINS).map(async ([name, { phone }]) => {
      const { token, user } = await signIn(phone);
      return [name, { token, user }];
    }),
  );
  process.env.E2E_SESSIONS = JSON.stringify(Object.fromEntries(sessions));
}
