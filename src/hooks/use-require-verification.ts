import { useCurrentUser } from '@/queries/use-current-user';
import { openVerificationSheet } from '@/stores/verification-sheet-store';

/** Returns a function that runs `action` for a verified user, and otherwise explains what remains. */
export function useRequireVerification() {
  const { idStatus } = useCurrentUser();

  return function requireVerification(action: () => unknown) {
    if (idStatus === 'verified') action();
    else openVerificationSheet();
  };
}
