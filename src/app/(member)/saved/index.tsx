import { SavedScreen } from '@/components/saved/saved-screen';

export default function SavedRoute() {
  return <SavedScreen />;
}
