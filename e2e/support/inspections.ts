import { randomUUID } from 'node:crypto';

import {
  acceptInspection,
  confirmInspection,
  createSlots,
  requestInspection,
  type Slot,
} from '@/api/generated';

import type { TestUser } from './users';

const SLOT_LEAD_MS = 4 * 24 * 60 * 60_000;

/** Adds a 10:00 am slot about four days ahead. */
export async function createSlot(host: TestUser, listingId: string): Promise<Slot> {
  const date = new Date(Date.now() + SLOT_LEAD_MS).toISOString().slice(0, 10);
  const { data } = await createSlots({
    client: host.client,
    path: { id: listingId },
    body: { date, durationMin: 20, slots: [{ id: randomUUID(), time: '10:00' }] },
  });
  const [slot] = data.slots;
  if (!slot) throw new Error(`listingId ${listingId} has no slot`);
  return slot;
}

/** Returns the inspection's ID. */
export async function createConfirmedInspection(
  host: TestUser,
  seeker: TestUser,
  listingId: string,
): Promise<string> {
  const id = randomUUID();
  const slot = await createSlot(host, listingId);
  await requestInspection({ client: seeker.client, body: { id, slotId: slot.id } });
  await acceptInspection({ client: host.client, path: { id } });
  await confirmInspection({ client: seeker.client, path: { id } });
  return id;
}
