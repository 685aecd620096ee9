import type { Group, Language, Suburb } from '@/api/generated';
import { i18n } from '@/i18n/i18n';
import { formatCalendarDate, toCalendarDate } from '@/utils/dates';

const t = i18n.getFixedT(null, 'roommates');

export function formatLanguages(languages: readonly Language[]): string {
  return languages.map((language) => t(`languages.${language}`)).join(', ');
}

export function formatSuburbs(suburbs: readonly Suburb[]): string {
  return suburbs.map((suburb) => suburb.name).join(', ');
}

export function formatMoveIn(moveIn: string): string {
  if (moveIn <= toCalendarDate(new Date())) return t('card.readyNow');
  return t('card.moveInFrom', { date: formatCalendarDate(moveIn, 'dayMonth') });
}

/** Names the other members or, until one joins, the invitees. */
export function getGroupTitle({ members, invitations }: Group, userId: string): string {
  const otherMembers = members.map(({ user }) => user).filter(({ id }) => id !== userId);
  const users = otherMembers.length > 0 ? otherMembers : invitations.map(({ invitee }) => invitee);
  return users.map(({ displayName }) => displayName).join(', ') || t('group.title');
}
