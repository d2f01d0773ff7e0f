import { useRef } from 'react';
import { ScrollView, TextInput, type ScrollViewProps } from 'react-native';

// For the label above a field, and the hint or error below it.
const MARGIN = 32;

/** A `ScrollView` that keeps the field being typed in clear of the keyboard. */
export function FieldScroll(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const height = useRef(0);

  /** A field that began further down than `reach` is one that the user has scrolled away from. */
  function revealField(reach: number) {
    const frame = scroller.current?.getNativeScrollRef();
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !frame?.contains(field)) return;
    const [inner, outer] = [field.getBoundingClientRect(), frame.getBoundingClientRect()];
    const depth = inner.top - outer.top;
    const distance = Math.min(inner.bottom + MARGIN - outer.bottom, depth - MARGIN);
    if (distance > 0 && depth < reach)
      scroller.current?.scrollTo({ y: frame.scrollTop + distance });
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      onContentSizeChange={() => revealField(height.current)}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height < height.current) revealField(Infinity);
        height.current = layout.height;
      }}
    />
  );
}
