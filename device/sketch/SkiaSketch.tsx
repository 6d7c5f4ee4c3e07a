import {
  Canvas,
  Fill,
  PaintStyle,
  Path,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { useImperativeHandle, type ReactNode } from 'react';

import { PAPER } from '@/constants/theme';

import type { Drawing, SketchCanvasProps, Stroke } from './sketchTypes';

const PNG_SCALE = 2;
const FILL = { flex: 1 };

function rasterise(strokes: Stroke[], across: number, down: number): Drawing {
  const [width, height] = [Math.round(across * PNG_SCALE), Math.round(down * PNG_SCALE)];
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is not enough memory to draw the sketch.');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(PAPER));
  canvas.scale(PNG_SCALE, PNG_SCALE);
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const stroke of strokes) {
    const path = Skia.Path.MakeFromSVGString(stroke.path);
    paint.setColor(Skia.Color(stroke.color));
    paint.setStrokeWidth(stroke.width);
    if (path) canvas.drawPath(path, paint);
  }
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return { png, width, height };
}

export default function SkiaSketch({ strokes, handle }: SketchCanvasProps): ReactNode {
  useImperativeHandle(
    handle,
    () => ({ toDrawing: (width, height) => rasterise(strokes, width, height) }),
    [strokes],
  );
  return (
    <Canvas style={FILL}>
      <Fill color={PAPER} />
      {strokes.map(({ path, color, width }, index) => (
        <Path
          key={index}
          path={path}
          color={color}
          strokeWidth={width}
          style="stroke"
          strokeCap="round"
          strokeJoin="round"
        />
      ))}
    </Canvas>
  );
}
