// What the sketch pad and the marking of a photo share: the drawing, with its tools around it.
import type { ReactNode } from 'react';

import { SPACE } from '@/constants/theme';

import { WithTools, useIsSideways } from '../media/WithTools';
import { Column } from '../themed';
import { PenTools, type Pen } from './PenTools';
import { HistoryButtons, type StrokeHistory } from './StrokeHistory';

interface DrawingLayoutProps {
  history: StrokeHistory;
  pen: Pen;
  onPen(pen: Pen): void;
  children: ReactNode;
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
