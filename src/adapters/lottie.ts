import type { AnimationObject } from 'lottie-react-native';
import type { ReactNode } from 'react';

export type LottieViewProps = {
  source: AnimationObject;
  width: number;
  height: number;
  /** A still picture of the animation, shown where it is not played. */
  stillFrame: ReactNode;
};
