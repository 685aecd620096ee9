import type { ModerationItemKind } from '@/api/generated';

export const moderationKeys = {
  lists: ['moderation', 'list'] as const,
  queue: (kind?: ModerationItemKind) => ['moderation', 'list', 'queue', kind] as const,
  decisions: ['moderation', 'list', 'decisions'] as const,
  suspensions: ['moderation', 'list', 'suspensions'] as const,
  evidence: (id: string) => ['moderation', 'evidence', id] as const,
};
