import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile } from '@/types/local-file';

const JPEG_QUALITY = 0.85;
// Android turns transparency black in a JPEG. These formats are sent as PNG, and the server makes it white.
const TRANSPARENT_TYPES = ['image/png', 'image/webp', 'image/gif'];

/** Re-encodes any image that the device can decode, HEIC included, upright and within `maxSide` pixels. */
export async function compressPhoto(file: LocalFile, maxSide: number): Promise<LocalFile> {
  const format = TRANSPARENT_TYPES.includes(file.type) ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(file.uri);
  let image;
  try {
    // The file picker reports no dimensions, so they come from the decoded image.
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxSide) {
      context.resize(image.width > image.height ? { width: maxSide } : { height: maxSide });
      const resizedImage = await context.renderAsync();
      image.release();
      image = resizedImage;
    }
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, name: `photo.${format}`, type: `image/${format}` };
  } finally {
    image?.release();
    context.release();
  }
}
