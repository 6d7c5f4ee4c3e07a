// A sheet makes room for the keyboard by growing shorter, and leaves its input wherever it then is.
import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ViewInstance,
} from 'react-native';

import { SPACE, TOUCH } from '@/constants/theme';

/** Under the input, for its error or its first line of suggestions. */
const ROOM_BELOW = TOUCH + SPACE.inset;

interface Scroller {
  scrollTo(to: { y: number; animated: boolean }): void;
}

interface FocusInView {
  /** For the scroller. */
  onLayout(event: LayoutChangeEvent): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** For the view that holds the inputs, which is the scroller's own child. */
  onBodyLayout(event: LayoutChangeEvent): void;
  onFocus(): void;
}

/** Scrolls the focused input into view whenever the focus moves or the scroller's height changes. */
export function useFocusInView(
  scroller: RefObject<Scroller | null>,
  body: RefObject<ViewInstance | null>,
): FocusInView {
  const place = useRef({ height: 0, offset: 0, bodyTop: 0 });

  function reveal(): void {
    // A browser does this by itself.
    if (Platform.OS === 'web' || !body.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      body.current,
      (_x, top, _width, inputHeight) => {
        const { height, offset, bodyTop } = place.current;
        // The title stays in view over the body, so the input's top may go no higher than the body's.
        const y = Math.min(top, bodyTop + top + inputHeight + ROOM_BELOW - height);
        if (y > offset) scroller.current?.scrollTo({ y, animated: false });
      },
      // The input is in the header, or in another overlay.
      () => undefined,
    );
  }

  return {
    onLayout({ nativeEvent }) {
      place.current.height = nativeEvent.layout.height;
      reveal();
    },
    onScroll: ({ nativeEvent }) => void (place.current.offset = nativeEvent.contentOffset.y),
    onBodyLayout: ({ nativeEvent }) => void (place.current.bodyTop = nativeEvent.layout.y),
    onFocus: reveal,
  };
}
