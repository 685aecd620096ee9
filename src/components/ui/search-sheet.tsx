import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { Footer } from './footer';
import { Icon } from './icon';
import type { Option } from './option';
import { OptionRow } from './option-row';
import { SheetHeader } from './sheet-header';
import { SheetModal } from './sheet-modal';
import { Text } from './text';
import { TextField } from './text-field';

const MAX_QUERY_LENGTH = 60;

type SearchSheetProps<Value> = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  searchLabel: string;
  onQueryChange: (query: string) => void;
  /** The options that match the last query. */
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  /** Shows checkboxes and stays open after a selection. */
  isMultiple?: boolean;
  /** Content between the search field and the list. */
  header?: ReactNode;
  /** Replaces the "no matches" text, for loading and error states. */
  emptyContent?: ReactElement;
  footer?: ReactNode;
};

function SheetScrollView({ children, ...props }: ScrollViewProps) {
  return <BottomSheetScrollView {...props}>{children}</BottomSheetScrollView>;
}

export function SearchSheet<Value>({
  isOpen,
  onClose,
  title,
  searchLabel,
  onQueryChange,
  options,
  selectedValues,
  onSelect,
  isMultiple = false,
  header,
  emptyContent,
  footer,
}: SearchSheetProps<Value>) {
  const { t } = useTranslation('ui');
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!isOpen) onQueryChange('');
  }, [isOpen, onQueryChange]);

  function selectValue(value: Value) {
    if (!isMultiple) onClose();
    onSelect(value);
  }

  return (
    <SheetModal isOpen={isOpen} onClose={onClose} title={title} isFullHeight>
      <SheetHeader title={title} onClose={onClose} />
      <View style={styles.controls}>
        {/* Uncontrolled: a value passed through the portal arrives a render late and breaks IME input. */}
        <TextField
          aria-label={searchLabel}
          placeholder={searchLabel}
          prefix={<Icon icon={Search} color="gray600" />}
          onChangeText={onQueryChange}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
        {header}
      </View>
      <FlashList
        renderScrollComponent={SheetScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        data={options}
        extraData={selectedValues}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            isSelected={selectedValues.includes(item.value)}
            isMultiple={isMultiple}
            onPress={() => selectValue(item.value)}
          />
        )}
        ListEmptyComponent={
          emptyContent ?? (
            <Text variant="bodyLarge" color="gray600" align="center" style={styles.emptyMessage}>
              {t('noMatches')}
            </Text>
          )
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.sm,
          paddingBottom: insets.bottom + spacing.md,
        }}
      />
      {footer ? <Footer isRaised>{footer}</Footer> : null}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  emptyMessage: { padding: spacing.xxl },
});
