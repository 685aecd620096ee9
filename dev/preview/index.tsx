import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { AppRoot } from '@/app-root';

import { IllustrationDefinitions } from './illustration-definitions';
import { previewAdapters } from './preview-adapters';
import { suppressDragClicks } from './suppress-drag-clicks';

suppressDragClicks();

// BottomSheetTextInput calls this on blur, and react-native-web has only its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

function Preview() {
  return (
    <>
      <IllustrationDefinitions />
      <AppRoot adapters={previewAdapters} />
    </>
  );
}

registerRootComponent(Preview);
