import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { getErrorMessage } from '@/i18n/error-message';
import { useChangeListingStatus } from '@/queries/use-host-listings';
import { showSnackbar } from '@/stores/snackbar-store';
import { formatInstant } from '@/utils/dates';

type AvailabilityCardProps = { id: string; title?: string; pausesAt: string; onFill: () => void };

export function AvailabilityCard({ id, title, pausesAt, onFill }: AvailabilityCardProps) {
  const { t } = useTranslation('dashboard');
  const confirmation = useChangeListingStatus();

  // The card unmounts with the refetch, which would drop a callback passed to `mutate`.
  function confirmAvailability() {
    confirmation.mutateAsync({ id, change: 'confirmAvailability' }).then(
      () => showSnackbar(t('availability.done')),
      (error: unknown) => showSnackbar(getErrorMessage(error)),
    );
  }

  return (
    <Card tone="highlight">
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="heading">
            {t('availability.title')}
          </Text>
          <Text color="gray600">
            {t('availability.message', { title, date: formatInstant(pausesAt, 'dayMonth') })}
          </Text>
        </Column>
        <Illustration name="empty-listings" width={88} />
      </Row>
      <ButtonRow>
        <Button label={t('actions.fill.label')} variant="outline" size="small" onPress={onFill} />
        <Button
          label={t('availability.confirm')}
          size="small"
          isLoading={confirmation.isPending}
          onPress={confirmAvailability}
        />
      </ButtonRow>
    </Card>
  );
}
