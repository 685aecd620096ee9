import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';

export type SearchView = 'list' | 'map';

type ViewToggleProps = {
  value: SearchView;
  onChange: (view: SearchView) => void;
  style?: StyleProp<ViewStyle>;
};

export function ViewToggle(props: ViewToggleProps) {
  const { t } = useTranslation('search');

  return (
    <SegmentedControl<SearchView>
      {...props}
      options={[
        { value: 'list', label: t('view.list'), icon: List },
        { value: 'map', label: t('view.map'), icon: MapIcon },
      ]}
    />
  );
}
