import type { UploadFile } from '@/adapters/upload-part';

/**
 * React Native's FormData takes `{ uri, name, type }` where the web standard takes a Blob, and
 * streams the file from disk. The generated client's types know only the standard.
 */
export async function createNativeUploadPart({ uri, name, type }: UploadFile): Promise<Blob> {
  return { uri, name, type } as unknown as Blob;
}
