import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { State } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { TextLink } from '@/components/ui/text-link';
import { spacing } from '@/constants/theme';

export function PaymentWarning({ state }: { state: State }) {
  const { t } = useTranslation('listing');

  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title={t('warning.title')}
      message={t('warning.message')}
    >
      <TextLink
        role="link"
        label={t('warning.bondGuide', { state })}
        color="red900"
        trailingIcon={ChevronRight}
        isUnderlined
        onPress={() => router.push({ pathname: '/bond', params: { state } })}
        style={styles.link}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
