import { Canvas, PaintStyle, Path, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';

import { pathOf, type SketchInProgress, type Stroke } from '@/catalog/media/strokes';
import { PAPER } from '@/constants/theme';

import type { Drawing } from './sketchTypes';

const PNG_SCALE = 2;
const FILL = { flex: 1 };

export async function rasterise(sketch: SketchInProgress): Promise<Drawing> {
  const width = Math.round(sketch.width * PNG_SCALE);
  const height = Math.round(sketch.height * PNG_SCALE);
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
  for (const stroke of sketch.strokes) {
    const path = Skia.Path.MakeFromSVGString(pathOf(stroke));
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

const Line = memo(function Line({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <Path
      path={pathOf(stroke)}
      color={stroke.color}
      strokeWidth={stroke.width}
      style="stroke"
      strokeCap="round"
      strokeJoin="round"
    />
  );
});

/** Clear wherever there is no stroke. */
export function StrokeCanvas({ strokes }: { strokes: Stroke[] }): ReactNode {
  return (
    <Canvas style={FILL}>
      {strokes.map((stroke, index) => (
        <Line key={index} stroke={stroke} />
      ))}
    </Canvas>
  );
}
