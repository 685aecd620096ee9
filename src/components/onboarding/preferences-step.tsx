import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LanguagePicker } from '@/components/onboarding/language-picker';
import type { OnboardingForm } from '@/components/onboarding/onboarding-form';
import { Button } from '@/components/ui/button';
import { OptionCard } from '@/components/ui/option-card';
import { PanelScreen } from '@/components/ui/panel-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { getCurrentLanguage } from '@/i18n/i18n';
import { useSignOut } from '@/queries/use-session';
import { setDeviceLanguage } from '@/stores/device-store';

const ROLES = [
  { role: 'student', illustration: 'empty-search' },
  { role: 'host', illustration: 'empty-listings' },
] as const;

export function PreferencesStep({
  form,
  onContinue,
}: {
  form: OnboardingForm;
  onContinue: () => void;
}) {
  const { t } = useTranslation('onboarding');
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const signOut = useSignOut();

  return (
    <PanelScreen title={t('preferences.title')} subtitle={t('preferences.subtitle')}>
      <ScrollBody isFooterRaised footer={<Button label={t('continue')} onPress={onContinue} />}>
        <Column gap="md">
          <SectionHeading title={t('language.title')} />
          <LanguagePicker value={getCurrentLanguage()} onChange={setDeviceLanguage} />
        </Column>
        <Column gap="md">
          <SectionHeading title={t('preferences.roleTitle')} />
          <Column role="radiogroup" aria-label={t('preferences.roleTitle')} gap="sm">
            {ROLES.map(({ role, illustration }) => (
              <OptionCard
                key={role}
                title={t(`preferences.${role}.title`)}
                description={t(`preferences.${role}.description`)}
                illustration={illustration}
                isSelected={roleField.value === role}
                onPress={() => roleField.onChange(role)}
              />
            ))}
          </Column>
        </Column>
        <Column align="center">
          <TextLink
            label={t('preferences.useAnotherNumber')}
            isInline
            disabled={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        </Column>
      </ScrollBody>
    </PanelScreen>
  );
}
