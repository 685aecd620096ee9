export const verificationKeys = {
  id: ['me', 'id-verification'] as const,
};
