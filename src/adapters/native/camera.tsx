import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { CameraAdapter, CameraViewProps } from '@/adapters/camera';

export const nativeCamera: CameraAdapter = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};

export function NativeCameraView({ ref, facing, style, onReady, onError }: CameraViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto requires a mounted camera view.');
      const { uri, width, height } = await cameraRef.current.takePictureAsync();
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      style={style}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
