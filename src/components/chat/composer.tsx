import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Thread } from '@/api/generated';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing, typography } from '@/constants/theme';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { getErrorCodeMessage } from '@/i18n/error-message';
import { useOutboxActions } from '@/queries/use-outbox';
import { setMessageDraft, useMessageDraftStore } from '@/stores/message-draft-store';
import { playImpactHaptic } from '@/utils/haptics';

import { QuickReplies } from './quick-replies';

const MAX_MESSAGE_LENGTH = 2000;
const MAX_INPUT_HEIGHT = 120;
const MAX_FONT_SCALE = 1.6;

/** Only this component subscribes to the draft, so typing renders no message row. */
export function Composer({ thread }: { thread: Thread }) {
  const { t } = useTranslation('chat');
  const insets = useSafeAreaInsets();
  const requireVerification = useRequireVerification();
  const { queueMessage } = useOutboxActions();
  const draft = useMessageDraftStore((state) => state.textByThreadId[thread.id] ?? '');
  const [isFocused, setIsFocused] = useState(false);

  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // On iOS, a multiline input keeps its height when its value is cleared.
  const emptyInputHeight = sizes.control + typography.bodyLarge.lineHeight * (fontScale - 1);
  const text = draft.trim();
  // The server counts code points, not UTF-16 units.
  const isTooLong = [...text].length > MAX_MESSAGE_LENGTH;
  const containerStyle = [styles.container, { paddingBottom: insets.bottom + spacing.md }];

  function sendText(messageText: string) {
    requireVerification(() => {
      playImpactHaptic();
      queueMessage(thread.id, { text: messageText });
      setMessageDraft(thread.id, '');
    });
  }

  if (!thread.canSend) {
    return (
      <View style={containerStyle}>
        <Text color="gray600" align="center" style={styles.gutter}>
          {t('errors.thread_closed')}
        </Text>
      </View>
    );
  }
  return (
    <View style={containerStyle}>
      {!text && <QuickReplies thread={thread} onSelect={sendText} />}
      <Column gap="xs" style={styles.gutter}>
        {isTooLong && (
          <FieldError
            message={getErrorCodeMessage('message_too_long', { maximum: MAX_MESSAGE_LENGTH })}
          />
        )}
        <Row gap="sm" align="flex-end">
          <TextInput
            multiline
            aria-label={t('composer.placeholder')}
            placeholder={t('composer.placeholder')}
            placeholderTextColor={colors.gray600}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={draft}
            onChangeText={(value) => setMessageDraft(thread.id, value)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              !draft && { height: emptyInputHeight },
              isFocused && styles.focusedInput,
            ]}
          />
          <IconButton
            icon={SendHorizontal}
            label={t('composer.send')}
            variant="lime"
            size={sizes.control}
            disabled={!text || isTooLong}
            onPress={() => sendText(text)}
          />
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.gray200,
    backgroundColor: colors.white,
  },
  gutter: { paddingHorizontal: spacing.gutter },
  input: {
    ...typography.bodyLarge,
    flex: 1,
    minHeight: sizes.control,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.gray500,
    borderRadius: radii.control,
    color: colors.gray900,
  },
  focusedInput: { borderColor: colors.lime700 },
});
