import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import type { ListingPreview, Message, Thread } from '@/api/generated';
import { getCurrentLanguage, i18n } from '@/i18n/i18n';
import { formatInstant } from '@/utils/dates';

const DAYS_PER_WEEK = 7;

const t = i18n.getFixedT(null, 'chat');

export function getThreadTitle({ type, otherMembers }: Thread): string {
  const names = otherMembers.map((member) => member.displayName).join(', ');
  return names || t(type === 'group' ? 'thread.team' : 'thread.deletedMember');
}

/** Describes the other side of the thread. */
export function getThreadRoleLabel({ type, otherMembers, isCallerHost }: Thread): string {
  if (type === 'roommate') return t('thread.roommate');
  if (type === 'listing') return t(isCallerHost ? 'thread.student' : 'thread.host');
  if (otherMembers.length === 0) return '';
  return t('thread.teamSize', { number: otherMembers.length + 1 });
}

export function getListingLabel(listing: ListingPreview | undefined): string {
  if (!listing) return t('thread.listingUnavailable');
  if (listing.status === 'filled') return `${listing.suburb} · ${t('thread.listingFilled')}`;
  if (listing.status === 'paused') return `${listing.suburb} · ${t('thread.listingPaused')}`;
  return t('thread.listingLine', { suburb: listing.suburb, rent: listing.rentWeekly });
}

export function getSenderName(message: Message): string {
  return message.senderId ? message.senderName : t('thread.deletedMember');
}

/** Returns the message in the reader's language, or undefined if it could not be translated. */
export function getTranslatedText(message: Message): string | undefined {
  const language = getCurrentLanguage();
  return message.translations[language] ?? (message.lang === language ? message.text : undefined);
}

export function getPreviewText({ type, lastMessage }: Thread, userId: string): string {
  if (!lastMessage) return t('list.noMessages');
  if (lastMessage.kind === 'deleted') return t('message.deleted');

  const sharedListingText = lastMessage.kind === 'listing' ? t('message.sharedRoom') : undefined;
  if (lastMessage.senderId === userId) {
    return t('list.ownPreview', { text: sharedListingText ?? lastMessage.text });
  }
  const text = sharedListingText ?? getTranslatedText(lastMessage) ?? lastMessage.text;
  return type === 'group' ? t('list.senderPreview', { name: lastMessage.senderName, text }) : text;
}

export function formatDayLabel(instant: string, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount <= 0) return t('thread.today');
  if (dayCount === 1) return t('thread.yesterday');
  return formatInstant(instant, isSameYear(instant, now) ? 'weekdayDayMonth' : 'date');
}

export function formatThreadTime(instant: string, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount <= 0) return formatInstant(instant, 'time');
  if (dayCount === 1) return t('thread.yesterday');
  if (dayCount < DAYS_PER_WEEK) return formatInstant(instant, 'weekday');
  return formatInstant(instant, isSameYear(instant, now) ? 'dayMonth' : 'date');
}
