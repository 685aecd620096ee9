import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import { Notice } from '@/components/ui/notice';
import { TextLink } from '@/components/ui/text-link';
import { spacing } from '@/constants/theme';
import { usePushPermission, useRequestPushPermission } from '@/queries/use-push';

/** Renders nothing if push is allowed or the server cannot send it. */
export function PushPermissionNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('notifications');
  const { openSettings } = useAdapters();
  const permission = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermission();

  if (permission === undefined || permission === 'granted') return null;
  const isDenied = permission === 'denied';

  return (
    <Notice
      tone={isDenied ? 'neutral' : 'success'}
      icon={isDenied ? BellOff : BellRing}
      title={t(`permission.${permission}.title`)}
      message={t(`permission.${permission}.message`)}
      style={style}
    >
      <TextLink
        label={t(`permission.${permission}.action`)}
        onPress={() => (isDenied ? void openSettings() : requestPermission())}
        style={styles.action}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
