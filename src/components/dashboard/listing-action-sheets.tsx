import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { ListingStatus } from '@/api/generated';
import { getDisplayedContent, type DashboardItem } from '@/components/dashboard/dashboard-items';
import type { ConfirmedAction, ListingActions } from '@/components/dashboard/use-listing-actions';
import { openEditor } from '@/components/editor/open-editor';
import { openSlotManager } from '@/components/inspections/open-slot-manager';
import { openListing } from '@/components/listing/open-listing';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

const ACTION_ICONS = {
  pause: Pause,
  resume: Play,
  fill: CircleCheck,
  duplicate: Copy,
  remove: Trash,
};

const ACTIONS_BY_STATUS: Record<ListingStatus, ConfirmedAction[]> = {
  draft: ['remove'],
  pending: ['duplicate', 'remove'],
  live: ['pause', 'fill', 'duplicate', 'remove'],
  paused: ['resume', 'fill', 'duplicate', 'remove'],
  filled: ['resume', 'duplicate', 'remove'],
  removed: [],
};

export function ListingActionSheets({ actions }: { actions: ListingActions }) {
  const { t } = useTranslation(['dashboard', 'editor']);
  const { menuItem, action } = actions;

  function listMenuActions({ id, listing }: DashboardItem): SheetAction[] {
    const status = listing?.status ?? 'draft';
    const view = { label: t('editor:result.view'), icon: Eye, onPress: () => openListing(id) };
    const slots = {
      label: t('manageSlots'),
      icon: CalendarClock,
      onPress: () => openSlotManager(id),
    };

    return [
      ...(status === 'draft' ? [] : [view]),
      { label: t('edit'), icon: Pencil, onPress: () => openEditor(id) },
      ...(status === 'live' || status === 'paused' ? [slots] : []),
      ...ACTIONS_BY_STATUS[status].map((name) => ({
        label: t(`actions.${name}.label`),
        icon: ACTION_ICONS[name],
        isDestructive: name === 'remove',
        onPress: () => actions.requestAction(id, name),
      })),
    ];
  }

  return (
    <>
      {menuItem && (
        <ActionSheet
          isOpen={actions.openSheet === 'menu'}
          onClose={() => actions.closeSheet('menu')}
          title={getDisplayedContent(menuItem).title || t('untitled')}
          actions={listMenuActions(menuItem)}
        />
      )}
      {action && (
        <ConfirmSheet
          isOpen={actions.openSheet === 'confirmation'}
          onClose={() => actions.closeSheet('confirmation')}
          title={t(`actions.${action}.title`)}
          message={t(`actions.${action}.message`)}
          confirmLabel={t(`actions.${action}.label`)}
          isDestructive={action === 'remove'}
          isLoading={actions.isPending}
          error={actions.errorMessage}
          onConfirm={actions.confirmAction}
        />
      )}
    </>
  );
}
