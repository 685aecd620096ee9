import { ChangePhoneScreen } from '@/components/account/change-phone-screen';

export default function ChangePhoneRoute() {
  return <ChangePhoneScreen />;
}
