import type { ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';

/** Where the pointer is: within the dragged thing, and in the window. */
export interface DragPoint {
  x: number;
  y: number;
  absoluteX: number;
  absoluteY: number;
}

export interface DragHandlers {
  onLift(point: DragPoint): void;
  onMove(point: DragPoint): void;
  /** Not `dropped`: the system took the touch away. */
  onRelease(dropped: boolean): void;
}

export type DraggableProps = DragHandlers & { children: ReactNode };

/** A finger rests this long to lift a card. Sooner, it scrolls. */
export const HOLD_TO_LIFT = 250;

export const dragGesture = ({ onLift, onMove, onRelease }: DragHandlers) =>
  Gesture.Pan()
    .runOnJS(true)
    .onStart(onLift)
    .onUpdate(onMove)
    .onEnd((_point, dropped) => onRelease(dropped));
