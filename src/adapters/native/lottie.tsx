import LottieView from 'lottie-react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { LottieViewProps } from '@/adapters/lottie';

export function NativeLottieView({ source, width, height, stillFrame }: LottieViewProps) {
  const isMotionReduced = useReducedMotion();

  if (isMotionReduced) return stillFrame;
  return <LottieView source={source} autoPlay loop style={{ width, height }} />;
}
