import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle as mockUseImperativeHandle, type Ref } from 'react';

import type { CameraHandle } from '@/adapters/camera';
import { NativeCameraView } from '@/adapters/native/camera';

jest.mock('expo-camera', () => ({
  CameraView({ ref }: { ref: Ref<object> }) {
    mockUseImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: 'file:///photo.jpg', width: 30, height: 40, exif: {} }),
    }));
    return null;
  },
}));

test('takePhoto returns the captured file and its size', async () => {
  const ref = createRef<CameraHandle>();
  render(<NativeCameraView ref={ref} facing="back" />);

  expect(await ref.current?.takePhoto()).toEqual({
    uri: 'file:///photo.jpg',
    width: 30,
    height: 40,
  });
});
