import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { zDisplayName } from '@/api/generated/zod.gen';
import { getErrorCodeMessage } from '@/i18n/error-message';
import { i18n } from '@/i18n/i18n';

const onboardingSchema = z.object({
  role: z.enum(['student', 'host']),
  displayName: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('details.nameRequired', { ns: 'onboarding' }) })
    .pipe(zDisplayName),
  campusId: z.string().optional(),
  isAdult: z
    .boolean()
    .refine(Boolean, { error: () => getErrorCodeMessage('adult_confirmation_required') }),
});

export function useOnboardingForm() {
  return useForm<z.infer<typeof onboardingSchema>>({
    resolver: zodResolver(onboardingSchema),
    defaultValues: { role: 'student', displayName: '', isAdult: false },
  });
}

export type OnboardingForm = ReturnType<typeof useOnboardingForm>;
