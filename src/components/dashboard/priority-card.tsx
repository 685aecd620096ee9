import type { HostListing } from '@/api/generated';
import { AvailabilityCard } from '@/components/dashboard/availability-card';
import { PriorityRequestCard } from '@/components/inspections/priority-request-card';
import { VerificationPromptCard } from '@/components/verification/verification-prompt-card';
import { useCurrentUser } from '@/queries/use-current-user';

type PriorityCardProps = {
  listings: HostListing[];
  requestCount: number;
  onFill: (id: string) => void;
};

/** Shows the most urgent task: verification, then an inspection request, then "Still available?". */
export function PriorityCard({ listings, requestCount, onFill }: PriorityCardProps) {
  const { idStatus } = useCurrentUser();
  const listing = listings.find(({ pausesAt }) => pausesAt !== null);

  if (idStatus !== 'verified') return <VerificationPromptCard />;
  if (requestCount > 0) return <PriorityRequestCard />;
  if (!listing?.pausesAt) return null;
  return (
    <AvailabilityCard
      id={listing.id}
      title={listing.content.title}
      pausesAt={listing.pausesAt}
      onFill={() => onFill(listing.id)}
    />
  );
}
