// Lies over paper or a photo, shows the strokes, and turns a finger into the next one.
import { Suspense, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';

import type { Point } from '@/catalog/media/cropFrame';
import type { Size } from '@/catalog/media/photoEdit';
import type { Stroke } from '@/catalog/media/strokes';
import { PAPER_HINT, SPACE } from '@/constants/theme';
import { StrokeCanvas } from '@/device/sketch/strokes';

import { Spinner } from '../Loaded';
import { Column, Text } from '../themed';
import { StrokeTracker } from './strokeTracker';

interface DrawingSurfaceProps {
  /** In points of the surface. */
  strokes: Stroke[];
  ink: Omit<Stroke, 'points'>;
  /** Shown while nothing is drawn. */
  hint?: string;
  onStroke(stroke: Stroke): void;
  onSize?(size: Size): void;
}

// Without it a browser scrolls the page instead of drawing.
const TOUCH_SURFACE = [StyleSheet.absoluteFill, { touchAction: 'none' } as ViewStyle];

export function DrawingSurface(props: DrawingSurfaceProps): ReactNode {
  const { strokes, ink, hint, onStroke, onSize } = props;
  const corner = useRef<Point>({ x: 0, y: 0 });
  const [tracker] = useState(() => new StrokeTracker());
  const [points, setPoints] = useState<number[] | null>(null);

  // Android measures a move from whichever view is under the finger, so only a first touch's
  // location can be trusted. The rest are placed from the page.
  function findCorner({ nativeEvent }: GestureResponderEvent): boolean {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    return true;
  }

  function track({ nativeEvent }: GestureResponderEvent, step: (id: number, at: Point) => void) {
    const { x, y } = corner.current;
    for (const { identifier, pageX, pageY } of nativeEvent.changedTouches)
      step(identifier, { x: pageX - x, y: pageY - y });
    setPoints(tracker.points);
  }

  function lift(id: number): void {
    const finished = tracker.lift(id);
    if (finished) onStroke({ ...ink, points: finished });
  }

  return (
    <Column covers justifyContent="center">
      <Suspense fallback={<Spinner />}>
        <StrokeCanvas strokes={points ? [...strokes, { ...ink, points }] : strokes} />
        {hint && !strokes.length && !points && (
          <Column covers centered padding={SPACE.page}>
            <Text large centered color={PAPER_HINT}>
              {hint}
            </Text>
          </Column>
        )}
        <View
          testID="sketch-surface"
          style={TOUCH_SURFACE}
          onLayout={({ nativeEvent }) => onSize?.(nativeEvent.layout)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={findCorner}
          onResponderStart={(event) => track(event, (id, at) => tracker.land(id, at))}
          onResponderMove={(event) => track(event, (id, at) => tracker.move(id, at))}
          onResponderEnd={(event) => track(event, lift)}
          onResponderTerminate={(event) => track(event, () => tracker.reset())}
        />
      </Suspense>
    </Column>
  );
}
