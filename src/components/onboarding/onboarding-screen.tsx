import { useState } from 'react';

import { DetailsStep } from '@/components/onboarding/details-step';
import { useOnboardingForm } from '@/components/onboarding/onboarding-form';
import { PreferencesStep } from '@/components/onboarding/preferences-step';

export function OnboardingScreen() {
  const form = useOnboardingForm();
  const [step, setStep] = useState<'preferences' | 'details'>('preferences');

  if (step === 'details') return <DetailsStep form={form} onBack={() => setStep('preferences')} />;
  return <PreferencesStep form={form} onContinue={() => setStep('details')} />;
}
