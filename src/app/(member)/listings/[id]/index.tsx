import { ListingScreen } from '@/components/listing/listing-screen';

export default function ListingRoute() {
  return <ListingScreen />;
}
