import { Image } from 'expo-image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListingVideo } from '@/api/generated';
import { VideoViewer } from '@/components/listing/video-viewer';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getMediaSource } from '@/utils/media-source';

export function VideoSection({ video }: { video: ListingVideo }) {
  const { t } = useTranslation('moderation');
  const viewer = useDisclosure();

  return (
    <Column gap="lg">
      <Touchable onPress={viewer.open} style={styles.poster}>
        <Image
          source={getMediaSource(video.key, 'poster')}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
        <Tag label={t('evidence.playVideo')} icon={Play} tone="white" style={styles.playTag} />
      </Touchable>
      <Notice tone="info" icon={ListChecks} message={t('evidence.videoChecks')} />
      {viewer.isOpen && (
        <VideoViewer videoKey={video.key} title={t('kinds.video')} onClose={viewer.close} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  poster: {
    aspectRatio: 16 / 9,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.gray800,
  },
  playTag: { alignSelf: 'center' },
});
