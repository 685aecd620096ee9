import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PanelScreen } from '@/components/ui/panel-screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';

import { SavedListingList } from './saved-listing-list';
import { SavedSearchList } from './saved-search-list';

const SECTIONS = ['rooms', 'alerts'] as const;

export function SavedScreen() {
  const { t } = useTranslation('saved');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('rooms');

  return (
    <PanelScreen title={t('title')} navigation="back">
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: t(`${value}.title`) }))}
        value={section}
        onChange={setSection}
        style={styles.sections}
      />
      {section === 'rooms' ? <SavedListingList /> : <SavedSearchList />}
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  sections: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.gutter,
    marginBottom: spacing.xs,
  },
});
