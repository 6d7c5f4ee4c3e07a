// Lies over the photo being cropped and its margin, and moves the frame by finger, key or screen reader.
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { dragged, gripAt, type Grip, type Point } from '@/catalog/media/cropFrame';
import type { Crop, Size } from '@/catalog/media/photoEdit';

interface CropSurfaceProps {
  crop: Crop;
  size: Size;
  isSquare: boolean;
  onCrop(crop: Crop): void;
}

/** Around the photo, so that a finger can take a corner from outside and misses Android's Back swipe. */
export const MARGIN = 40;
const REACH = 32;
const NUDGE = 12;

const MIDDLE: Grip = { x: 0, y: 0 };
const CORNER: Grip = { x: 1, y: 1 };
/** Each is named after its key. */
const NUDGES = [
  { name: '-', label: 'Smaller', grip: CORNER, x: -NUDGE, y: -NUDGE },
  { name: '+', label: 'Larger', grip: CORNER, x: NUDGE, y: NUDGE },
  { name: 'ArrowLeft', label: 'Move left', grip: MIDDLE, x: -NUDGE, y: 0 },
  { name: 'ArrowRight', label: 'Move right', grip: MIDDLE, x: NUDGE, y: 0 },
  { name: 'ArrowUp', label: 'Move up', grip: MIDDLE, x: 0, y: -NUDGE },
  { name: 'ArrowDown', label: 'Move down', grip: MIDDLE, x: 0, y: NUDGE },
];
const ACTIONS = NUDGES.map(({ name, label }) => ({ name, label }));

const percent = (share: number) => `${Math.round(share * 100)}%`;

export function CropSurface({ crop, size, isSquare, onCrop }: CropSurfaceProps): ReactNode {
  const hold = useRef<{ from: Point; grip: Grip; crop: Crop }>(undefined);
  const pan = usePanGesture({
    testID: 'crop',
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin({ x, y }) {
      const grip = gripAt({ x: x - MARGIN, y: y - MARGIN }, crop, size, REACH);
      hold.current = { from: { x, y }, grip, crop };
    },
    onUpdate({ x, y }) {
      const held = hold.current;
      if (!held) return;
      const by = { x: x - held.from.x, y: y - held.from.y };
      onCrop(dragged(held.crop, held.grip, by, size, isSquare));
    },
  });

  function nudge(name: string): void {
    const by = NUDGES.find((candidate) => candidate.name === name);
    if (by) onCrop(dragged(crop, by.grip, by, size, isSquare));
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="group"
        tabIndex={0}
        collapsable={false}
        aria-label={`Crop frame, ${percent(crop.right - crop.left)} wide, ${percent(crop.bottom - crop.top)} high`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => nudge(nativeEvent.key)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
