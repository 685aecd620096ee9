import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { ListingForm } from '@/components/editor/use-listing-form';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { radii } from '@/constants/theme';
import { showSnackbar } from '@/stores/snackbar-store';
import { requestDeviceLocation } from '@/utils/device-location';

const MAP_SPAN_METERS = 1200;

type AddressStepProps = { form: ListingForm; isLocked: boolean };

function PinField({ form, isLocked }: AddressStepProps) {
  const { t } = useTranslation(['editor', 'media']);
  const { Map, openSettings } = useAdapters();
  const { field, fieldState } = useController({ control: form.control, name: 'location' });
  const suburb = useWatch({ control: form.control, name: 'suburb' });
  // The camera does not follow the pin, so that the map stays still under a drag.
  const [center, setCenter] = useState(field.value ?? suburb);
  const [isLocating, setIsLocating] = useState(false);

  async function moveToDeviceLocation() {
    setIsLocating(true);
    const location = await requestDeviceLocation();
    setIsLocating(false);
    if (!location) {
      return showSnackbar(t('address.locationUnavailable'), {
        label: t('media:permission.openSettings'),
        onPress: () => void openSettings(),
      });
    }
    setCenter(location);
    field.onChange(location);
  }

  if (!center) return <Notice tone="info" message={t('address.suburbMissing')} />;
  return (
    <Column gap="md">
      <Field
        label={t('address.pin')}
        hint={isLocked ? undefined : t('address.pinHint')}
        error={fieldState.error?.message}
      >
        <Map
          accessibilityLabel={t('address.pin')}
          camera={{ center, spanMeters: MAP_SPAN_METERS }}
          pin={{ coordinates: field.value ?? center, label: t('address.pinLabel') }}
          onPinMove={isLocked ? undefined : field.onChange}
          isInteractive={!isLocked}
          style={styles.map}
        />
      </Field>
      {!isLocked && (
        <Button
          label={t('address.useLocation')}
          icon={LocateFixed}
          variant="outline"
          size="small"
          isLoading={isLocating}
          onPress={moveToDeviceLocation}
        />
      )}
    </Column>
  );
}

export function AddressStep({ form, isLocked }: AddressStepProps) {
  const { t } = useTranslation(['editor', 'listing']);
  const suburb = useWatch({ control: form.control, name: 'suburb' });

  return (
    <>
      <Notice
        tone={isLocked ? 'neutral' : 'success'}
        icon={LockKeyhole}
        message={isLocked ? t('errors.address_locked') : t('listing:area.ownerNote')}
      />
      <FormTextField
        control={form.control}
        name="addressLine"
        label={t('address.street')}
        hint={suburb ? `${suburb.name} ${suburb.state} ${suburb.postcode}` : undefined}
        editable={!isLocked}
        autoComplete="address-line1"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PinField form={form} isLocked={isLocked} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: radii.card },
});
