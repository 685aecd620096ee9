import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { ROLE_TABS } from '@/constants/role-tabs';
import { useCurrentUser } from '@/queries/use-current-user';
import { setEntryPath, useEntryPathStore } from '@/stores/entry-path-store';

export function HomeRedirect() {
  const { role } = useCurrentUser();
  const [entryPath] = useState(useEntryPathStore.getState().entryPath);

  useEffect(() => setEntryPath(null), []);

  return <Redirect href={entryPath ?? `/${ROLE_TABS[role][0]}`} />;
}
