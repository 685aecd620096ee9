import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BondRule } from '@/api/generated';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export function RuleNotes({ notes }: Pick<BondRule, 'notes'>) {
  const { t, i18n } = useTranslation('bond');
  const translatedNotes = notes[i18n.language];
  const paragraphs = (translatedNotes ?? notes.en ?? '').split(/\s*\n\s*/);

  return (
    <Column gap="sm">
      {translatedNotes === undefined && (
        <Text variant="caption" weight="bold" color="blue700">
          {t('rules.notesUntranslated')}
        </Text>
      )}
      {paragraphs.map((paragraph, index) => (
        <Row key={index} gap="md" align="flex-start">
          <Text aria-hidden color="lime700" align="center" style={styles.bullet}>
            •
          </Text>
          <Text color="gray700" style={styles.text}>
            {paragraph}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bullet: { width: 20 },
  text: { flex: 1 },
});
