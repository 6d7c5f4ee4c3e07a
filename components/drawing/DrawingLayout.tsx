// What the sketch pad and the marking of a photo share: the drawing, with its tools around it.
import type { ReactNode } from 'react';

import { SPACE } from '@/constants/theme';

import { WithTools, useIsSideways } from '../media/WithTools';
import { Button, Column, IconButton, Row } from '../themed';
import { PenTools, type Pen } from './PenTools';
import type { StrokeHistory } from './useStrokeHistory';

interface DrawingLayoutProps {
  history: StrokeHistory;
  pen: Pen;
  onPen(pen: Pen): void;
  children: ReactNode;
}

function HistoryButtons({ strokes, redraw, undo, redo }: StrokeHistory): ReactNode {
  return (
    <Row gap={SPACE.hair} paddingHorizontal={SPACE.hair}>
      <IconButton label="Undo" icon="arrow-undo" disabled={!undo} onPress={undo} />
      <IconButton label="Redo" icon="arrow-redo" disabled={!redo} onPress={redo} />
      <Button
        label="Clear"
        icon="trash"
        tone="clear"
        marginLeft="auto"
        disabled={!strokes.length}
        onPress={() => redraw([])}
      />
    </Row>
  );
}

export function DrawingLayout({ history, pen, onPen, children }: DrawingLayoutProps): ReactNode {
  const isSideways = useIsSideways();
  const buttons = <HistoryButtons {...history} />;
  return (
    <WithTools
      tools={
        <>
          {isSideways && buttons}
          <PenTools pen={pen} onChange={onPen} />
        </>
      }
    >
      {!isSideways && (
        <Column paddingTop={SPACE.hair} paddingHorizontal={SPACE.tight} marginBottom={-SPACE.tight}>
          {buttons}
        </Column>
      )}
      {children}
    </WithTools>
  );
}
