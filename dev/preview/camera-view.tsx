import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '@/adapters/camera';
import { colors } from '@/constants/theme';

const WIDTH = 900;
const HEIGHT = 1200;

/** Draws a person for the front camera and an identity card for the back camera. */
function drawScene(context: CanvasRenderingContext2D, facing: CameraViewProps['facing']) {
  context.fillStyle = colors.gray600;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = colors.gray200;
  context.beginPath();
  if (facing === 'front') {
    context.ellipse(450, 500, 170, 220, 0, 0, 2 * Math.PI);
    context.moveTo(800, 1200);
    context.ellipse(450, 1200, 350, 440, 0, 0, 2 * Math.PI);
    context.fill();
    return;
  }
  context.roundRect(200, 440, 500, 320, 24);
  context.fill();
  context.fillStyle = colors.gray500;
  context.fillRect(240, 500, 150, 200);
  for (const top of [520, 590, 660]) context.fillRect(420, top, 240, 22);
}

export function PreviewCameraView({ ref, facing, style, onReady }: CameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const notifyReady = useEffectEvent(() => onReady?.());

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context) drawScene(context, facing);
    notifyReady();
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!canvasRef.current) throw new Error('takePhoto requires a mounted camera view.');
      return { uri: canvasRef.current.toDataURL('image/jpeg'), width: WIDTH, height: HEIGHT };
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={WIDTH}
        height={HEIGHT}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}
