import { useRef } from 'react';
import {
  ScrollView,
  type FocusEvent,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

import { SPACING } from '@/constants/layout';

/** Room for the label above an input, and for its hint or error below. */
const INPUT_MARGIN = SPACING.xxl;

/**
 * Keeps the focused input visible when the keyboard shrinks the viewport, which iOS does not do for
 * a multiline input. A press reaches its control while the keyboard is open.
 */
export function FormScrollView(props: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const focusedInput = useRef<FocusEvent['target'] | null>(null);

  function trackFocus(event: FocusEvent) {
    // Events bubble out of a `Modal`, to a scroll view that does not contain the input.
    event.stopPropagation();
    focusedInput.current = event.target;
  }

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const viewport = scrollView.current?.getNativeScrollRef();
    if (!viewport) return;
    focusedInput.current?.measureLayout(viewport, (_left, top, _width, height) => {
      const offset = Math.min(top + height + INPUT_MARGIN - layout.height, top - INPUT_MARGIN);
      if (offset > 0) scrollView.current?.scrollTo({ y: offset });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onFocus={trackFocus}
      onBlur={() => (focusedInput.current = null)}
      onLayout={revealFocusedInput}
    />
  );
}
