/** The seeded accounts. The development server logs each sign-in code. */
export const TEST_LOGINS = {
  student: { phone: '+61491570006', description: 'verified student' },
  unverifiedStudent: { phone: '+61491570156', description: 'unverified student' },
  host: { phone: '+61491570157', description: 'host' },
  moderator: { phone: '+61491570158', description: 'moderator' },
} as const;

export type TestLoginName = keyof typeof TEST_LOGINS;
