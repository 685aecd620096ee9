import { ComparisonScreen } from '@/components/saved/comparison-screen';

export default function ComparisonRoute() {
  return <ComparisonScreen />;
}
