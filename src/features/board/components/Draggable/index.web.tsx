import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { dragGesture, HOLD_TO_LIFT, type DraggableProps, type DragPoint } from './dragGesture';

const MOUSE_SLACK = 6;

/** A mouse drags at once; a finger holds first. */
export function Draggable({ children, ...handlers }: DraggableProps) {
  const element = useRef<HTMLDivElement>(null);
  // Stays true until the next press, since the browser ends a drag with a click.
  const [wasLifted, setLifted] = useState(false);
  const forget = () => setLifted(false);

  const swallow = useEffectEvent((event: Event) => {
    if (!wasLifted || !event.cancelable) return;
    event.preventDefault();
    event.stopPropagation();
  });

  useEffect(() => {
    const listening = new AbortController();
    // Only a listener that is there before the touch begins, and is not passive, can stop a scroll.
    for (const type of ['touchmove', 'contextmenu', 'click']) {
      element.current?.addEventListener(type, swallow, {
        capture: true,
        passive: false,
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  }, []);

  function onLift(point: DragPoint) {
    setLifted(true);
    handlers.onLift(point);
  }

  const dragBy = (mouse: boolean) =>
    dragGesture({ ...handlers, onLift }).onTouchesDown(({ pointerType }, gesture) => {
      if ((pointerType === PointerType.MOUSE) !== mouse) gesture.fail();
    });

  return (
    <div ref={element} onPointerDownCapture={forget} onKeyDownCapture={forget}>
      <GestureDetector
        touchAction="manipulation"
        gesture={Gesture.Race(
          dragBy(true).minDistance(MOUSE_SLACK),
          dragBy(false).activateAfterLongPress(HOLD_TO_LIFT),
        )}
      >
        <View>{children}</View>
      </GestureDetector>
    </div>
  );
}
