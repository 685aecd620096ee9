import { ILLUSTRATIONS } from '@/components/ui/illustration';

/**
 * A browser resolves a gradient ID to its first definition, and paints nothing if that is on a hidden
 * screen. Rendered before the app, these clipped copies are always the first.
 */
export function IllustrationDefinitions() {
  return (
    <div aria-hidden style={{ position: 'absolute', width: 0, height: 0, overflow: 'hidden' }}>
      {Object.entries(ILLUSTRATIONS).map(([name, Drawing]) => (
        <Drawing key={name} />
      ))}
    </div>
  );
}
