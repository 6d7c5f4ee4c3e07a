import { Suspense, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAPER, RADIUS, SPACE, SWATCHES } from '@/constants/theme';
import { SketchCanvas } from '@/device/SketchCanvas';
import type { Drawing, SketchCanvasHandle, Stroke } from '@/device/sketchTypes';
import { useSubmit } from '@/hooks/useSubmit';

import { Spinner } from '../Loaded';
import { FullScreen, confirmLoss } from '../overlay';
import { Problem } from '../Problem';
import { Swatches } from '../Swatches';
import { Button, Chip, ChipLine, Column, IconButton, Row, Touchable } from '../themed';

const WIDTHS = { Thin: 2, Medium: 6, Thick: 14 };
const ERASER_FACTOR = 3;
// Without it a browser scrolls the page instead of drawing.
const TOUCH_SURFACE = [StyleSheet.absoluteFill, { touchAction: 'none' } as ViewStyle];

const pointOf = ({ nativeEvent }: GestureResponderEvent) =>
  `${nativeEvent.locationX.toFixed(1)} ${nativeEvent.locationY.toFixed(1)}`;

export function SketchPad({
  onSave,
  onClose,
}: {
  onSave(drawing: Drawing): Promise<unknown>;
  onClose(): void;
}): ReactNode {
  const canvas = useRef<SketchCanvasHandle>(null);
  const size = useRef({ width: 0, height: 0 });
  const { bottom } = useSafeAreaInsets();
  // Each entry is the whole page after one step, so Undo brings back a cleared page too.
  const [history, setHistory] = useState<Stroke[][]>([]);
  const [pen, setPen] = useState({ color: SWATCHES.Black, width: WIDTHS.Medium, erases: false });
  const strokes = history[history.length - 1] ?? [];

  const { submit, failure } = useSubmit(async () => {
    if (!canvas.current) return;
    await onSave(canvas.current.toDrawing(size.current.width, size.current.height));
    onClose();
  });

  function begin(event: GestureResponderEvent): void {
    // The short tail makes a tap leave a dot.
    const path = `M${pointOf(event)}l0.1 0`;
    const stroke = pen.erases
      ? { path, color: PAPER, width: pen.width * ERASER_FACTOR }
      : { path, color: pen.color, width: pen.width };
    setHistory((steps) => [...steps, [...(steps[steps.length - 1] ?? []), stroke]]);
  }

  function extend(event: GestureResponderEvent): void {
    const point = pointOf(event);
    setHistory((steps) => {
      const page = steps[steps.length - 1] ?? [];
      const grown = page.map((stroke, index) =>
        index === page.length - 1 ? { ...stroke, path: `${stroke.path}L${point}` } : stroke,
      );
      return [...steps.slice(0, -1), grown];
    });
  }

  async function cancel(): Promise<void> {
    if (
      !strokes.length ||
      (await confirmLoss(
        'Discard this sketch?',
        'It has not been added to the item.',
        'Discard',
        'Keep drawing',
      ))
    )
      onClose();
  }

  return (
    <FullScreen
      title="Sketch pad"
      onClose={() => void cancel()}
      action={
        <Button label="Keep" tone="confirm" disabled={!strokes.length} onPress={() => submit()} />
      }
    >
      <Problem error={failure} />
      <View style={{ flex: 1, backgroundColor: PAPER, justifyContent: 'center' }}>
        <Suspense fallback={<Spinner />}>
          <SketchCanvas strokes={strokes} handle={canvas} />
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
            onResponderGrant={begin}
            onResponderMove={extend}
          />
        </Suspense>
      </View>
      <Column
        backgroundColor="header"
        padding={SPACE.tight}
        paddingBottom={bottom + SPACE.tight}
        gap={SPACE.tight}
      >
        <Row wrap>
          <Chip
            role="radio"
            label="Pen"
            icon="pencil"
            selected={!pen.erases}
            onPress={() => setPen({ ...pen, erases: false })}
          />
          <Chip
            role="radio"
            label="Eraser"
            icon="square-outline"
            selected={pen.erases}
            onPress={() => setPen({ ...pen, erases: true })}
          />
          <Row flexGrow={1} justifyContent="flex-end" gap={0}>
            <IconButton
              label="Undo"
              icon="arrow-undo"
              disabled={!history.length}
              onPress={() => setHistory(history.slice(0, -1))}
            />
            <IconButton
              label="Clear"
              icon="trash"
              disabled={!strokes.length}
              onPress={() => setHistory([...history, []])}
            />
          </Row>
        </Row>
        <ChipLine>
          {Object.entries(WIDTHS).map(([name, width]) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={width === pen.width}
              tone={width === pen.width ? 'confirm' : 'neutral'}
              style={{ alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip }}
              onPress={() => setPen({ ...pen, width })}
            >
              <Column
                width={24}
                height={width}
                borderRadius={RADIUS.round}
                backgroundColor="text"
              />
            </Touchable>
          ))}
          <Swatches
            selected={pen.erases ? undefined : pen.color}
            onSelect={(color) => setPen({ ...pen, color, erases: false })}
          />
        </ChipLine>
      </Column>
    </FullScreen>
  );
}
