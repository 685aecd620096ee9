import { registerRootComponent } from 'expo';

import { nativeAdapters } from '@/adapters/native/native-adapters';
import { AppRoot } from '@/app-root';

function App() {
  return <AppRoot adapters={nativeAdapters} />;
}

registerRootComponent(App);
