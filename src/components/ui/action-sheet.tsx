import { View } from 'react-native';

import type { IconComponent } from './icon';
import { MenuRow } from './menu';
import { Sheet } from './sheet';

export type SheetAction = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  description?: string;
  isDestructive?: boolean;
};

type ActionSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
};

/** Closes, then runs the pressed action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <MenuRow
            key={action.label}
            {...action}
            trailingIcon={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
