import { Image, type ImageSource } from 'expo-image';
import { StyleSheet } from 'react-native';

/** A decorative photo that covers its parent, whose content shows until the photo loads. */
export function CoverImage({ source }: { source: ImageSource }) {
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
