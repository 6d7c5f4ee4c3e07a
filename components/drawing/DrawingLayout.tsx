// What the sketch pad and the marking of a photo share: the drawing, with its tools around it.
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACE } from '@/constants/theme';

import { BottomBar } from '../BottomBar';
import { Column } from '../themed';
import { PenTools, type Pen } from './PenTools';
import { HistoryButtons, type StrokeHistory } from './StrokeHistory';

interface DrawingLayoutProps {
  history: StrokeHistory;
  pen: Pen;
  onPen(pen: Pen): void;
  children: ReactNode;
}

const SIDE_PANEL = 300;

export function DrawingLayout({ history, pen, onPen, children }: DrawingLayoutProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  const tools = <PenTools pen={pen} onChange={onPen} />;
  return (
    <Column flex={1} flexDirection={isSideways ? 'row' : 'column'}>
      {!isSideways && (
        <Column paddingTop={SPACE.hair} paddingHorizontal={SPACE.tight} marginBottom={-SPACE.tight}>
          <HistoryButtons {...history} />
        </Column>
      )}
      <Column flex={1}>{children}</Column>
      {isSideways ? (
        <Column width={SIDE_PANEL} padding={SPACE.tight} gap={SPACE.gap} justifyContent="center">
          <HistoryButtons {...history} />
          {tools}
        </Column>
      ) : (
        <BottomBar>{tools}</BottomBar>
      )}
    </Column>
  );
}
