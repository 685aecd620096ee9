import { Linking } from 'react-native';

import type { BondRule } from '@/api/generated';
import { i18n } from '@/i18n/i18n';
import { showSnackbar } from '@/stores/snackbar-store';

export function openOfficialWebsite({ websiteUrl }: BondRule): void {
  Linking.openURL(websiteUrl).catch(() =>
    showSnackbar(i18n.t('bond:rules.websiteFailed', { websiteUrl })),
  );
}
