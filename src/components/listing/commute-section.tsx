import { router } from 'expo-router';

import type { Commute } from '@/api/generated';
import { CommuteBlock } from '@/components/commute/commute-block';
import { CampusSheet } from '@/components/geography/campus-sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCampus } from '@/queries/use-campuses';

type CommuteSectionProps = {
  commute: Commute | undefined;
  campusId: string | null;
  isLoading: boolean;
};

export function CommuteSection({ commute, campusId, isLoading }: CommuteSectionProps) {
  const campus = useCampus(campusId);
  const sheet = useDisclosure();

  return (
    <>
      <CommuteBlock
        commute={commute}
        campusName={campus?.name}
        isLoading={isLoading}
        onPressCampus={sheet.open}
      />
      <CampusSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        value={campusId}
        onSelect={({ id }) => router.setParams({ campusId: id })}
      />
    </>
  );
}
