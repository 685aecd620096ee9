import { useCallback, useState } from 'react';

import type { PublicUser } from '@/api/generated';

export type MessageSheet = {
  name: 'message';
  id: string;
  text: string;
  state: 'received' | 'sent' | 'failed';
};

type ThreadSheet =
  | { name: 'menu' }
  | MessageSheet
  | { name: 'report'; targetType: 'user' | 'message'; targetId: string }
  | { name: 'block'; user: Pick<PublicUser, 'id' | 'displayName'> };

export type OpenThreadSheet = (sheet: ThreadSheet) => void;

/** Keeps each sheet's last subject after it closes, so that its exit animation has content. */
export function useThreadSheets() {
  const [openName, setOpenName] = useState<ThreadSheet['name']>();
  const [subjects, setSubjects] = useState<{ [Sheet in ThreadSheet as Sheet['name']]?: Sheet }>({});

  const openSheet: OpenThreadSheet = useCallback((sheet) => {
    setSubjects((previousSubjects) => ({ ...previousSubjects, [sheet.name]: sheet }));
    setOpenName(sheet.name);
  }, []);

  function getDisclosure(name: ThreadSheet['name']) {
    return {
      isOpen: openName === name,
      onClose: () => setOpenName((currentName) => (currentName === name ? undefined : currentName)),
    };
  }

  return { subjects, openSheet, getDisclosure };
}
