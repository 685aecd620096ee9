import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { PublicUser, Thread } from '@/api/generated';
import type { MessageSheet, useThreadSheets } from '@/components/chat/use-thread-sheets';
import { ReportSheet } from '@/components/report/report-sheet';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { removeOutboxEntry } from '@/stores/outbox-store';
import { showSnackbar } from '@/stores/snackbar-store';
import { navigateBack } from '@/utils/navigate-back';

import { BlockSheet } from './block-sheet';

type ThreadSheetsProps = { thread: Thread; sheets: ReturnType<typeof useThreadSheets> };

export function ThreadSheets({ thread, sheets }: ThreadSheetsProps) {
  const { t } = useTranslation('chat');
  const { subjects, openSheet, getDisclosure } = sheets;

  function getMemberActions(user: PublicUser): SheetAction[] {
    return [
      {
        label: t('thread.reportMember', { name: user.displayName }),
        icon: Flag,
        onPress: () => openSheet({ name: 'report', targetType: 'user', targetId: user.id }),
      },
      {
        label: t('thread.blockMember', { name: user.displayName }),
        icon: Ban,
        isDestructive: true,
        onPress: () => openSheet({ name: 'block', user }),
      },
    ];
  }

  function getNavigationActions(): SheetAction[] {
    const [member] = thread.otherMembers;
    if (thread.type === 'group') {
      return [
        {
          label: t('thread.viewTeam'),
          icon: Users,
          onPress: () => router.push(`/groups/${thread.id}`),
        },
      ];
    }
    if (thread.type !== 'roommate' || !member) return [];
    return [
      {
        label: t('thread.viewProfile'),
        icon: UserRound,
        onPress: () => router.push(`/members/${member.id}`),
      },
    ];
  }

  function getMessageActions({ id, text, state }: MessageSheet): SheetAction[] {
    const actions: SheetAction[] = [];
    if (text) {
      actions.push({
        label: t('message.copy'),
        icon: Copy,
        onPress: () =>
          void Clipboard.setStringAsync(text).then(() => showSnackbar(t('message.copied'))),
      });
    }
    if (state === 'received') {
      actions.push({
        label: t('message.report'),
        icon: Flag,
        onPress: () => openSheet({ name: 'report', targetType: 'message', targetId: id }),
      });
    }
    if (state === 'failed') {
      actions.push({
        label: t('message.discard'),
        icon: Trash,
        isDestructive: true,
        onPress: () => removeOutboxEntry(id),
      });
    }
    return actions;
  }

  return (
    <>
      <ActionSheet
        {...getDisclosure('menu')}
        title={t('thread.menu')}
        actions={[...getNavigationActions(), ...thread.otherMembers.flatMap(getMemberActions)]}
      />
      {subjects.message && (
        <ActionSheet
          {...getDisclosure('message')}
          title={t('message.options')}
          actions={getMessageActions(subjects.message)}
        />
      )}
      {subjects.report && (
        <ReportSheet
          {...getDisclosure('report')}
          targetType={subjects.report.targetType}
          targetId={subjects.report.targetId}
        />
      )}
      {subjects.block && (
        <BlockSheet
          {...getDisclosure('block')}
          user={subjects.block.user}
          onBlocked={thread.type === 'group' ? undefined : navigateBack}
        />
      )}
    </>
  );
}
