import { ProfileScreen } from '@/components/account/profile-screen';

export default function ProfileRoute() {
  return <ProfileScreen />;
}
