import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorTitle } from '@/components/editor/editor-title';
import { ListingWizard } from '@/components/editor/listing-wizard';
import { PublishResult } from '@/components/editor/publish-result';
import { selectDraft } from '@/components/editor/select-draft';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PanelScreen } from '@/components/ui/panel-screen';
import { SkeletonList } from '@/components/ui/skeleton';
import { useHostListing } from '@/queries/use-host-listings';
import {
  getListingDraft,
  hasUnsavedChanges,
  useListingDraftStore,
} from '@/stores/listing-draft-store';
import { useStoreHydration } from '@/stores/user-store';
import { hasErrorCode } from '@/utils/api-error';
import { navigateBack } from '@/utils/navigate-back';

function EditorFrame({ children = <SkeletonList variant="field" /> }: { children?: ReactNode }) {
  const { t } = useTranslation('editor');

  return (
    <PanelScreen titleContent={<EditorTitle title={t('editTitle')} />} navigation="close">
      {children}
    </PanelScreen>
  );
}

function ListingEditor({ id, onSubmitted }: { id: string; onSubmitted: () => void }) {
  const { t } = useTranslation('listing');
  const [storedDraft] = useState(() => getListingDraft(id));
  const isOnServer = storedDraft?.savedAt !== null;
  const query = useHostListing(id, { isEnabled: isOnServer, isBackground: Boolean(storedDraft) });
  const listing = query.data;

  if (hasErrorCode(query.error, 'listing_not_found')) {
    return (
      <EditorFrame>
        <EmptyState
          illustration="empty-listings"
          title={t('missing.title')}
          action={{ label: t('missing.action'), onPress: navigateBack }}
        />
      </EditorFrame>
    );
  }

  // Another device may have a newer version, which only unsaved input outranks.
  const needsServerVersion = isOnServer && !(storedDraft && hasUnsavedChanges(storedDraft));
  if (needsServerVersion && !query.isFetchedAfterMount) return <EditorFrame />;

  const draft = listing ? selectDraft(listing, storedDraft) : storedDraft;
  if (draft) {
    return (
      <ListingWizard id={id} openedDraft={draft} listing={listing} onSubmitted={onSubmitted} />
    );
  }
  if (query.isPending) return <EditorFrame />;
  return (
    <EditorFrame>
      <ErrorState title={t('loadFailed')} error={query.error} onRetry={query.refetch} />
    </EditorFrame>
  );
}

export function ListingEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isHydrated = useStoreHydration(useListingDraftStore);
  const [isSubmitted, setIsSubmitted] = useState(false);

  if (!isHydrated) return <EditorFrame />;
  if (isSubmitted) return <PublishResult id={id} />;
  return <ListingEditor key={id} id={id} onSubmitted={() => setIsSubmitted(true)} />;
}
