export const mediaKeys = {
  status: (key: string | null | undefined) => ['media', key, 'status'] as const,
};
