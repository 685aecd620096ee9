import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionAdapter } from '@/adapters/permission';

export type CameraAdapter = PermissionAdapter;

type CapturedPhoto = { uri: string; width: number; height: number };

export type CameraHandle = { takePhoto: () => Promise<CapturedPhoto> };

export type CameraViewProps = {
  ref?: Ref<CameraHandle>;
  facing: 'front' | 'back';
  style?: StyleProp<ViewStyle>;
  /** `takePhoto` fails until this is called. */
  onReady?: () => void;
  onError?: () => void;
};
