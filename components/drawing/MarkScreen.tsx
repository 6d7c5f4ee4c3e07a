// Circles a dent or a paint flaw with the sketch pad's tools. Each stroke is in the draft at once.
import { useState, type ReactNode } from 'react';

import { scaled, touches, type Stroke } from '@/catalog/media/strokes';
import type { Media } from '@/catalog/types';
import { SPACE, SWATCHES } from '@/constants/theme';

import { WholePhoto, usePhotoSize } from '../media/WholePhoto';
import { FullScreen, confirmLoss } from '../overlay';
import { Button } from '../themed';
import { DrawingLayout } from './DrawingLayout';
import { DrawingSurface } from './DrawingSurface';
import { FIRST_PEN, inkOf } from './PenTools';
import { useStrokeHistory } from './useStrokeHistory';

interface MarkScreenProps {
  /** As it was when the screen opened. */
  photo: Media;
  /** Marks need the photo's size, which a restored record may lack. */
  onChange(change: Partial<Pick<Media, 'marks' | 'width' | 'height'>>): void;
  onClose(): void;
}

const ERASER_TRAIL = 'rgba(255, 255, 255, 0.6)';
const QUESTION = ['Discard these changes?', 'The marks go back to how they were.'] as const;

export function MarkScreen({ photo, onChange, onClose }: MarkScreenProps): ReactNode {
  const measure = usePhotoSize(photo);
  const [pen, setPen] = useState({ ...FIRST_PEN, color: SWATCHES.Red });
  const history = useStrokeHistory(photo.marks?.strokes ?? [], (strokes) =>
    onChange({ ...measure.size, marks: strokes.length ? { strokes, isHidden: false } : null }),
  );
  const { strokes } = history;

  // There is no paper to paint over a mark with, so the eraser takes whole strokes.
  function add(stroke: Stroke): void {
    const next = pen.erases
      ? strokes.filter((other) => !touches(other, stroke))
      : [...strokes, stroke];
    if (next.length !== strokes.length) history.redraw(next);
  }

  async function cancel(): Promise<void> {
    if (history.undo && !(await confirmLoss(...QUESTION, 'Discard', 'Keep marking'))) return;
    onChange({ marks: photo.marks, width: photo.width, height: photo.height });
    onClose();
  }

  return (
    <FullScreen
      title="Mark"
      subtitle="Circle any flaw"
      onClose={() => void cancel()}
      action={<Button label="Done" tone="confirm" onPress={onClose} />}
    >
      <DrawingLayout history={history} pen={pen} onPen={setPen}>
        <WholePhoto measure={measure} margin={SPACE.gap}>
          {({ width }) => (
            <DrawingSurface
              strokes={strokes.map((stroke) => scaled(stroke, width))}
              ink={inkOf(pen, ERASER_TRAIL)}
              onStroke={(stroke) => add(scaled(stroke, 1 / width))}
            />
          )}
        </WholePhoto>
      </DrawingLayout>
    </FullScreen>
  );
}
