import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { AppRoot } from '@/app-root';

import { previewAdapters } from './preview-adapters';

// BottomSheetTextInput calls this on blur, and react-native-web has only its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

function Preview() {
  return <AppRoot adapters={previewAdapters} />;
}

registerRootComponent(Preview);
