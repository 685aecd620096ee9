import { expect } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';

import {
  getHostListing,
  listSuburbs,
  publishHostListing,
  saveHostListing,
  uploadMedia,
  type HostListing,
  type ListingContent,
} from '@/api/generated';

import type { TestUser } from './users';

const MOSAIC_SIDE = 12;

/** Returns a random JPEG, because a photo that another host has used holds a listing for review. */
export function createDistinctPhoto(): Buffer {
  const pixels = randomBytes(MOSAIC_SIDE * MOSAIC_SIDE * 3);
  const input = `-f rawvideo -pixel_format rgb24 -video_size ${MOSAIC_SIDE}x${MOSAIC_SIDE} -i -`;
  const output = '-vf scale=1080:720 -pix_fmt yuvj420p -f mjpeg -';
  return execFileSync('ffmpeg', `-loglevel error ${input} ${output}`.split(' '), { input: pixels });
}

/** Returns the media key. */
export async function uploadListingPhoto(
  { client }: TestUser,
  photo = createDistinctPhoto(),
): Promise<string> {
  const file = new File([new Uint8Array(photo)], 'room.jpg', { type: 'image/jpeg' });
  const { data } = await uploadMedia({
    client,
    query: { id: randomUUID(), purpose: 'listing_photo' },
    body: { file },
  });
  return data.key;
}

/** Saves a complete draft in Kingsford, NSW. */
export async function createDraftListing(
  host: TestUser,
  overrides: ListingContent = {},
): Promise<HostListing> {
  const { client } = host;
  const { data: suburbs } = await listSuburbs({
    client,
    query: { query: 'Kingsford', state: 'NSW' },
  });
  const [suburb] = suburbs.items;
  if (!suburb) throw new Error('no suburb matches query Kingsford in state NSW');

  const body: ListingContent = {
    title: 'Light-filled room in a friendly house',
    description: 'A quiet room with a desk and a wardrobe, close to shops and the light rail.',
    roomType: 'private',
    rentWeekly: 300,
    bondAmount: 1200,
    availableFrom: new Date().toISOString().slice(0, 10),
    furnished: true,
    billsIncluded: true,
    photos: overrides.photos ?? [await uploadListingPhoto(host)],
    suburbId: suburb.id,
    addressLine: '14 Wattlebird Lane',
    location: { lat: suburb.lat, lng: suburb.lng },
    ...overrides,
  };
  return (await saveHostListing({ client, path: { id: randomUUID() }, body })).data;
}

/** Publishes a listing and waits for the automated checks. `host` must be verified. */
export async function createLiveListing(
  host: TestUser,
  overrides?: ListingContent,
): Promise<HostListing> {
  const { id } = await createDraftListing(host, overrides);
  const request = { client: host.client, path: { id } };
  const readListing = async () => (await getHostListing(request)).data;

  await publishHostListing(request);
  await expect.poll(async () => (await readListing()).status).toBe('live');
  return readListing();
}
