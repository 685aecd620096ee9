import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModerationEvidence } from '@/api/generated';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column } from '@/components/ui/stack';
import { useDecideItem } from '@/queries/use-moderation';
import { navigateBack } from '@/utils/navigate-back';

import { DecisionSheet } from './decision-sheet';
import { FindingsSection } from './findings-section';
import { IdentitySection } from './identity-section';
import { ItemSummary } from './item-summary';
import { ListingSection } from './listing-section';
import { ReportsSection } from './reports-section';
import { SubjectSection } from './subject-section';
import { VerdictButtons, type Verdict } from './verdict-buttons';
import { VideoSection } from './video-section';

const VERDICTS: Verdict[] = ['approve', 'reject'];

type EvidenceReviewProps = Pick<ComponentProps<typeof ScrollBody>, 'onRefresh'> & {
  evidence: ModerationEvidence;
  /** Opens this verdict's sheet over the evidence. */
  initialVerdict?: string;
};

export function EvidenceReview({ evidence, initialVerdict, onRefresh }: EvidenceReviewProps) {
  const { t } = useTranslation('moderation');
  const { item, listing, reports, options } = evidence;
  const { kind, id } = item;
  const [openVerdict, setOpenVerdict] = useState(initialVerdict);
  const reportIds = reports.map((report) => report.id);
  const decisionMutation = useDecideItem({ kind, id }, reportIds);

  function renderSheet(verdict: Verdict) {
    const isRejection = verdict === 'reject';
    const verdictOptions = options.filter(({ action }) => (action === 'reject') === isRejection);
    if (verdictOptions.length === 0) return null;

    const isListingRemoval = isRejection && kind === 'listing';
    return (
      <DecisionSheet
        key={verdict}
        isOpen={openVerdict === verdict}
        onClose={() => setOpenVerdict((current) => (current === verdict ? undefined : current))}
        title={t(`${verdict}.${kind}`)}
        consequence={isListingRemoval ? t('consequences.remove_listing') : undefined}
        isDestructive={isListingRemoval}
        options={verdictOptions}
        decisionMutation={decisionMutation}
        onDecided={navigateBack}
      />
    );
  }

  return (
    <>
      <ScrollBody
        onRefresh={onRefresh}
        isFooterRaised
        footer={<VerdictButtons item={item} onPress={setOpenVerdict} />}
      >
        <Column gap="xl">
          <ItemSummary item={item} />
          {item.identity && <IdentitySection identity={item.identity} name={item.subjectName} />}
          {item.video && <VideoSection video={item.video} />}
          {item.findings && <FindingsSection findings={item.findings} />}
          {listing && <ListingSection listing={listing} />}
          {item.report && (
            <ReportsSection group={item.report} reports={reports} subjectName={item.subjectName} />
          )}
          <SubjectSection evidence={evidence} />
        </Column>
      </ScrollBody>
      {VERDICTS.map(renderSheet)}
    </>
  );
}
