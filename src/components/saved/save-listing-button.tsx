import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton, type IconButtonVariant } from '@/components/ui/icon-button';
import { getErrorMessage } from '@/i18n/error-message';
import { useIsListingSaved, useSetListingSaved } from '@/queries/use-saved-listings';
import { showSnackbar } from '@/stores/snackbar-store';
import { playSelectionHaptic } from '@/utils/haptics';

type SaveListingButtonProps = {
  listingId: string;
  variant?: IconButtonVariant;
  size?: number;
  style?: StyleProp<ViewStyle>;
};

export function SaveListingButton({ listingId, ...buttonProps }: SaveListingButtonProps) {
  const { t } = useTranslation('saved');
  const isSaved = useIsListingSaved(listingId);
  const setSaved = useSetListingSaved();

  function toggleSaved() {
    playSelectionHaptic();
    setSaved
      .mutateAsync({ listingId, isSaved: !isSaved })
      .catch((error) => showSnackbar(getErrorMessage(error)));
  }

  return (
    <IconButton
      variant="white"
      {...buttonProps}
      icon={Heart}
      label={t(isSaved ? 'unsave' : 'save')}
      color={isSaved ? 'red600' : undefined}
      fill={isSaved ? 'red600' : undefined}
      onPress={toggleSaved}
    />
  );
}
