import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { openSlotManager } from './open-slot-manager';

export function ManageSlotsButton({ listing }: { listing: { id: string } }) {
  const { t } = useTranslation('inspections');
  return (
    <Button
      label={t('slots.manage')}
      icon={CalendarClock}
      variant="outline"
      onPress={() => openSlotManager(listing.id)}
    />
  );
}
