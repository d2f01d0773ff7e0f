import { reportingErrors } from '@/components/toast';
import { useChangeStatus } from '@/features/requests/hooks/useChangeStatus';
import { haptics } from '@/services/haptics';
import {
  REQUEST_STATUSES,
  type CustomerRequest,
  type RequestStatus,
} from '@domain/records/request';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { DragPoint } from '../components/Draggable/dragGesture';
import type { BoardScroll } from './useBoardScroll';

const ORIGIN = { x: 0, y: 0 };
const EDGE = 44;
const WATCH_EVERY = 50;
/** How many looks a card must rest at an edge for the board to move on by a column. */
const LOOKS_PER_STEP = 10;

/** What a card calls. It keeps its identity, so that a drag redraws no card but its own. */
export interface CardHandlers {
  lift(request: CustomerRequest, point: DragPoint): void;
  move(point: DragPoint): void;
  release(dropped: boolean): void;
}

/** The drop is state, so that it is judged against the board as last drawn. */
interface Drag {
  request: CustomerRequest;
  dropped: boolean;
}

export function useCardDrag({ width, columnAt, step }: BoardScroll) {
  const changeStatus = useChangeStatus();
  const frame = useRef<View>(null);
  const [drag, setDrag] = useState<Drag>();
  const [target, setTarget] = useState<RequestStatus>();
  // All in the window: the pointer, the board's corner, and the pointer's place on its card.
  const places = useRef({ pointer: ORIGIN, board: ORIGIN, grip: ORIGIN });
  const corner = useSharedValue(ORIGIN);

  const handlers = useMemo((): CardHandlers => {
    function move({ absoluteX: x, absoluteY: y }: DragPoint) {
      const { board, grip } = places.current;
      places.current.pointer = { x, y };
      corner.set({ x: x - board.x - grip.x, y: y - board.y - grip.y });
    }
    return {
      move,
      lift(request, point) {
        haptics.tap();
        places.current.board = frame.current?.getBoundingClientRect() ?? ORIGIN;
        places.current.grip = point;
        move(point);
        setTarget(undefined);
        setDrag({ request, dropped: false });
      },
      release: (dropped) =>
        setDrag((held) => {
          if (!held || held.dropped) return held;
          return dropped ? { ...held, dropped } : undefined;
        }),
    };
  }, [corner]);

  /** Above the board there is none, which is the way to back out. */
  function statusUnderPointer() {
    const { pointer, board } = places.current;
    const status = REQUEST_STATUSES[columnAt(pointer.x - board.x)];
    return pointer.y < board.y || status === drag?.request.status ? undefined : status;
  }

  /** Gives how many looks in a row have found the card at an edge. */
  const look = useEffectEvent((looksAtEdge: number) => {
    const status = statusUnderPointer();
    if (status && status !== target) haptics.tick();
    setTarget(status);
    const x = places.current.pointer.x - places.current.board.x;
    if (x > EDGE && x < width - EDGE) return 0;
    if (looksAtEdge < LOOKS_PER_STEP) return looksAtEdge + 1;
    step(x <= EDGE ? -1 : 1);
    return 0;
  });

  const drop = useEffectEvent((request: CustomerRequest) => {
    const status = statusUnderPointer();
    if (status) void reportingErrors(() => changeStatus(request, status));
  });

  useEffect(() => {
    if (!drag) return undefined;
    if (drag.dropped) return drop(drag.request);
    // By the clock, since the columns also move under a finger that keeps still.
    let looksAtEdge = 0;
    const timer = setInterval(() => (looksAtEdge = look(looksAtEdge)), WATCH_EVERY);
    return () => clearInterval(timer);
  }, [drag]);

  const heldStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: corner.get().x }, { translateY: corner.get().y }, { rotate: '2deg' }],
  }));
  const held = drag?.dropped ? undefined : drag?.request;
  return { frame, handlers, held, target: held && target, heldStyle };
}
