import type { ListRoommatesData } from '@/api/generated';

export const roommateKeys = {
  all: ['roommates'] as const,
  ownProfile: ['roommates', 'own-profile'] as const,
  list: (query: ListRoommatesData['query']) => ['roommates', 'list', query] as const,
  member: (userId: string) => ['roommates', 'member', userId] as const,
};

export const groupKeys = {
  all: ['groups'] as const,
  list: ['groups', 'list'] as const,
  detail: (groupId: string) => ['groups', 'detail', groupId] as const,
  invitations: ['groups', 'invitations'] as const,
};
