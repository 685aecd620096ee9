import { API_URL } from '@/config/environment';

/** `full` is the photo or the video itself, `card` a smaller photo, and `poster` a video's first frame. */
export type MediaVariant = 'card' | 'full' | 'poster';

/** Returns the source of a listing photo, listing video or avatar, for expo-image and expo-video. */
export function getMediaSource(key: string, variant: MediaVariant): { uri: string } {
  return { uri: `${API_URL}/media/${key}?variant=${variant}` };
}

export function getThumbnailSource(key: string | null | undefined): { uri: string } | null {
  return key ? getMediaSource(key, 'card') : null;
}
