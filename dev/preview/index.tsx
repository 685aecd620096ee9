import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';

import { FallbackFontWeights } from './fallback-font-weights';
import { IllustrationDefinitions } from './illustration-definitions';
import { previewAdapters } from './preview-adapters';
import { suppressDragClicks } from './suppress-drag-clicks';

// The app's fields draw their own focus indicator.
const INPUT_STYLES = 'input, textarea { outline: none; }';
// The browser's nearest equivalent of the line break strategy that `Text` sets.
const TEXT_STYLES = '[dir] { text-wrap-style: pretty; }';

suppressDragClicks();

function Preview() {
  return (
    <>
      <style>{INPUT_STYLES}</style>
      <style>{TEXT_STYLES}</style>
      <FallbackFontWeights />
      <IllustrationDefinitions />
      <AppRoot adapters={previewAdapters} />
    </>
  );
}

registerRootComponent(Preview);
