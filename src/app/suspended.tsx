import { SuspendedScreen } from '@/components/account/suspended-screen';

export default function SuspendedRoute() {
  return <SuspendedScreen />;
}
