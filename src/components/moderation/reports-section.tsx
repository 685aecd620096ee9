import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReportEvidence, ReportGroup } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';
import { SelectionIndicator } from '@/components/ui/selection-indicator';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatRelativeTime } from '@/utils/dates';

import { EvidencePhoto } from './evidence-photo';
import { ListingSection } from './listing-section';
import { MessagesSection } from './messages-section';
import { Quote } from './quote';

type ReportsSectionProps = { group: ReportGroup; reports: ReportEvidence[]; subjectName: string };

/** Lists every report, above the snapshot of the selected one. */
export function ReportsSection({ group, reports, subjectName }: ReportsSectionProps) {
  const { t } = useTranslation(['moderation', 'report']);
  const [selectedId, setSelectedId] = useState<string>();
  const selected = reports.find((report) => report.id === selectedId) ?? reports[0];
  const hasSeveralReports = reports.length > 1;

  function getReporterName({ isAutomatic, reporterName }: ReportEvidence) {
    return isAutomatic ? t('evidence.automaticReport') : (reporterName ?? t('deletedMember'));
  }

  function renderReport(report: ReportEvidence) {
    const isSelected = report === selected;
    const selectionProps = hasSeveralReports && {
      role: 'radio' as const,
      'aria-checked': isSelected,
      onPress: () => setSelectedId(report.id),
    };
    return (
      <Card key={report.id} {...selectionProps}>
        <Column gap="sm">
          <Row gap="md">
            <Column isFlexible>
              <Text weight="bold">{t(`report:reasons.${report.reason}`)}</Text>
              <Text variant="caption" color="gray600">
                {getReporterName(report)} · {formatRelativeTime(report.createdAt)}
              </Text>
            </Column>
            {hasSeveralReports && <SelectionIndicator isSelected={isSelected} shape="circle" />}
          </Row>
          <Quote text={report.note} />
        </Column>
      </Card>
    );
  }

  if (!selected) return null;
  return (
    <>
      <Column gap="md">
        <SectionHeading title={t('filters.report')} />
        {hasSeveralReports && <Text color="gray600">{t('evidence.selectReport')}</Text>}
        {reports.map(renderReport)}
      </Column>
      {selected.messages.length > 0 && (
        <MessagesSection
          messages={selected.messages}
          reportedMessageId={group.targetId}
          senderNames={{
            subject: subjectName,
            reporter: getReporterName(selected),
            other: t('evidence.otherMember'),
          }}
        />
      )}
      {selected.listing && <ListingSection listing={selected.listing} isSnapshot />}
      {selected.bio || selected.profilePhotoKey ? (
        <Column gap="md">
          <SectionHeading title={t('evidence.profileSnapshot')} />
          {selected.profilePhotoKey && (
            <EvidencePhoto
              key={selected.profilePhotoKey}
              mediaKey={selected.profilePhotoKey}
              label={subjectName}
              style={styles.profilePhoto}
            />
          )}
          <Quote text={selected.bio} />
        </Column>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ profilePhoto: { width: 112 } });
