import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { MediaModal } from '@/components/ui/media-modal';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { getMediaSource } from '@/utils/media-source';

function VideoPlayer({ videoKey, onRetry }: { videoKey: string; onRetry: () => void }) {
  const { t } = useTranslation(['listing', 'ui']);
  const player = useVideoPlayer(getMediaSource(videoKey, 'full'));
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    player.play();
  }, [player]);

  if (status === 'error') {
    return (
      <View style={styles.error}>
        <Text role="alert" variant="bodyLarge" color="white" align="center">
          {t('gallery.videoFailed')}
        </Text>
        <Button label={t('ui:retry')} icon={RotateCw} onPress={onRetry} />
      </View>
    );
  }

  return (
    <View style={styles.player}>
      <VideoView player={player} contentFit="contain" style={styles.video} />
      {status === 'loading' && <Spinner color="white" style={styles.spinner} />}
    </View>
  );
}

type VideoViewerProps = {
  videoKey: string;
  /** Replaces the default title, which calls the video verified. */
  title?: string;
  onClose: () => void;
};

export function VideoViewer({ videoKey, title, onClose }: VideoViewerProps) {
  const { t } = useTranslation('listing');
  const [attemptCount, setAttemptCount] = useState(0);

  return (
    <MediaModal title={title ?? t('gallery.verifiedVideo')} onClose={onClose}>
      <VideoPlayer
        key={attemptCount}
        videoKey={videoKey}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  video: { width: '100%', height: '100%' },
  spinner: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  error: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
