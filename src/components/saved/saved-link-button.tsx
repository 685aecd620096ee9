import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

/** For the slate header. */
export function SavedLinkButton() {
  const { t } = useTranslation('saved');

  return (
    <IconButton
      icon={Heart}
      variant="translucent"
      label={t('title')}
      onPress={() => router.push('/saved')}
    />
  );
}
