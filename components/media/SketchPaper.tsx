import { Suspense, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';

import type { Point } from '@/catalog/media/cropFrame';
import { PAPER, PAPER_HINT, RADIUS, SPACE } from '@/constants/theme';
import { SketchCanvas } from '@/device/sketch/SketchCanvas';
import type { Drawing, SketchCanvasHandle, Stroke } from '@/device/sketch/sketchTypes';

import { Spinner } from '../Loaded';
import { Column, Text } from '../themed';
import { StrokeTracker } from './strokeTracker';

export type Ink = Omit<Stroke, 'path'>;

export interface SketchPaperHandle {
  toDrawing(): Drawing | undefined;
}

interface SketchPaperProps {
  strokes: Stroke[];
  ink: Ink;
  onStroke(stroke: Stroke): void;
  handle: Ref<SketchPaperHandle>;
}

// Without it a browser scrolls the page instead of drawing.
const TOUCH_SURFACE = [StyleSheet.absoluteFill, { touchAction: 'none' } as ViewStyle];

export function SketchPaper({ strokes, ink, onStroke, handle }: SketchPaperProps): ReactNode {
  const canvas = useRef<SketchCanvasHandle>(null);
  const size = useRef({ width: 0, height: 0 });
  const corner = useRef<Point>({ x: 0, y: 0 });
  const [tracker] = useState(() => new StrokeTracker());
  const [path, setPath] = useState<string | null>(null);
  useImperativeHandle(handle, () => ({
    toDrawing: () => canvas.current?.toDrawing(size.current.width, size.current.height),
  }));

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
    setPath(tracker.path);
  }

  function lift(id: number): void {
    const finished = tracker.lift(id);
    if (finished) onStroke({ ...ink, path: finished });
  }

  return (
    <Column flex={1} margin={SPACE.gap} borderRadius={RADIUS.card} raised>
      <Column
        flex={1}
        justifyContent="center"
        overflow="hidden"
        borderRadius={RADIUS.card}
        backgroundColor={PAPER}
      >
        <Suspense fallback={<Spinner />}>
          <SketchCanvas strokes={path ? [...strokes, { ...ink, path }] : strokes} handle={canvas} />
          {!strokes.length && !path && (
            <Column covers centered padding={SPACE.page}>
              <Text large centered color={PAPER_HINT}>
                Draw or write with a finger
              </Text>
            </Column>
          )}
          <View
            testID="sketch-surface"
            style={TOUCH_SURFACE}
            // The largest it has been, so that turning the phone crops nothing.
            onLayout={({ nativeEvent: { layout } }) => {
              size.current = {
                width: Math.max(layout.width, size.current.width),
                height: Math.max(layout.height, size.current.height),
              };
            }}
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
    </Column>
  );
}
