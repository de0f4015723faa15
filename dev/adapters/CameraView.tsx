import type { CameraViewProps } from '@anara/frontend/src/shared/adapters';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { createPickedFile } from './files';

const REPORT_ROWS = ['AMH   14.2 pmol/L', 'FSH   6.8 IU/L', 'LH   5.1 IU/L', 'TSH   1.9 mIU/L'];

function drawSampleReport(context: CanvasRenderingContext2D): void {
  context.fillStyle = '#4a4340';
  context.fillRect(0, 0, 900, 1200);
  context.fillStyle = '#fbfaf7';
  context.fillRect(170, 150, 560, 900);
  context.fillStyle = '#222222';
  context.font = 'bold 42px sans-serif';
  context.fillText('Laboratory report', 220, 270);
  context.font = '32px sans-serif';
  REPORT_ROWS.forEach((row, index) => context.fillText(row, 220, 400 + index * 80));
}

/** A camera that always sees the same lab report. */
export function CameraView({ ref, style, onReady }: CameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    drawSampleReport(context);
    onReady();
  }, [onReady]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const blob = await new Promise<Blob | null>((resolve) =>
        canvasRef.current?.toBlob(resolve, 'image/jpeg'),
      );
      if (!blob) throw new Error('canvas.toBlob returned null');
      return createPickedFile(blob, 'photo.jpg');
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={900}
        height={1200}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}
