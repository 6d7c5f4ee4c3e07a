// The header, the scrolling body and the arrows. A step to another item draws none of them again:
// what changes reaches its place through a context.
import {
  createContext,
  memo,
  useContext,
  useLayoutEffect,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { BottomBar } from '@/components/BottomBar';
import { Screen, ScrollBody } from '@/components/Screen';
import { Button, Column, IconButton, Row, Text } from '@/components/themed';
import { TOUCH } from '@/constants/theme';

import { Swipeable, type Swipes } from './Swipeable';

interface Controls extends Swipes {
  onEdit(): void;
  onMenu(): void;
}

interface Contents {
  /** "3 of 40". */
  place: string;
  children?: ReactNode;
}

const ContentsContext = createContext<Contents>({ place: '' });

function Page(): ReactNode {
  return useContext(ContentsContext).children;
}

function Place(): ReactNode {
  const { place } = useContext(ContentsContext);
  return (
    <Text testID="item-place" quiet centered flex={1} aria-live="polite">
      {place}
    </Text>
  );
}

const Frame = memo(function Frame({
  onEdit,
  onMenu,
  onPrevious,
  onNext,
  onMove,
  bodyRef,
}: Controls & { bodyRef: Ref<KeyboardAwareScrollViewRef> }): ReactNode {
  return (
    <Screen
      right={
        <>
          <Button label="Edit" icon="pencil" onPress={onEdit} />
          <IconButton label="Menu" icon="ellipsis-horizontal" onPress={onMenu} />
        </>
      }
    >
      <Column flex={1} overflow="hidden">
        <Swipeable onPrevious={onPrevious} onNext={onNext} onMove={onMove}>
          <ScrollBody ref={bodyRef} barHeight={TOUCH}>
            <Page />
          </ScrollBody>
        </Swipeable>
      </Column>
      <BottomBar>
        <Row>
          <IconButton
            label="Previous item"
            icon="chevron-back"
            width={72}
            disabled={!onPrevious}
            onPress={onPrevious}
          />
          <Place />
          <IconButton
            label="Next item"
            icon="chevron-forward"
            width={72}
            disabled={!onNext}
            onPress={onNext}
          />
        </Row>
      </BottomBar>
    </Screen>
  );
});

export function PageFrame({
  itemId,
  place,
  children,
  ...controls
}: Controls & Contents & { itemId: string }): ReactNode {
  const body = useRef<KeyboardAwareScrollViewRef>(null);
  useLayoutEffect(() => body.current?.scrollTo({ y: 0, animated: false }), [itemId]);
  return (
    <ContentsContext value={{ place, children }}>
      <Frame {...controls} bodyRef={body} />
    </ContentsContext>
  );
}
