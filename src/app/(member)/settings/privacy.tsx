import { PrivacyScreen } from '@/components/account/privacy-screen';

export default function PrivacyRoute() {
  return <PrivacyScreen />;
}
