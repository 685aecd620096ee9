import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createReceiptCheck, getReceiptCheck, uploadMedia } from '@/api/generated';

import { expect } from './test';
import type { TestUser } from './users';

/** Causes a notification by checking an unreadable receipt, which needs no second user. Returns the check's ID. */
export async function causeReceiptNotification({ client }: TestUser): Promise<string> {
  const id = randomUUID();
  const file = new File([await readFile('e2e/files/blank-receipt.png')], 'receipt.png');
  const { data: media } = await uploadMedia({
    client,
    query: { id: randomUUID(), purpose: 'receipt' },
    body: { file },
  });
  await createReceiptCheck({
    client,
    body: { id, fileKey: media.key, state: 'NSW', rentWeekly: 300, bondAmount: 1200 },
  });

  await expect
    .poll(async () => (await getReceiptCheck({ client, path: { id } })).data.result, {
      timeout: 60_000,
    })
    .not.toBe('pending');
  return id;
}
