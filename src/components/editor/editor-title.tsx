import { Text } from '@/components/ui/text';

/** Smaller than a screen title, to leave room for the save status. */
export function EditorTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="heading" color="white" maxFontSizeMultiplier={1.4}>
      {title}
    </Text>
  );
}
