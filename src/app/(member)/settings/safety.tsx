import { SafetyTipsScreen } from '@/components/account/safety-tips-screen';

export default function SafetyTipsRoute() {
  return <SafetyTipsScreen />;
}
