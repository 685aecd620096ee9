import { SearchScreen } from '@/components/search/search-screen';

export default function SearchRoute() {
  return <SearchScreen />;
}
