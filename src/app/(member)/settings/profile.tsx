import { EditProfileScreen } from '@/components/account/edit-profile-screen';

export default function EditProfileRoute() {
  return <EditProfileScreen />;
}
