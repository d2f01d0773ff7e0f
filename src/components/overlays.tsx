import { focus } from '@/services/focus';
import { createContext, Fragment, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

interface Overlay {
  id: number;
  content: ReactNode;
  dismiss(): void;
}

const useOverlays = create<{ open: Overlay[] }>(() => ({ open: [] }));
let lastId = 0;

export type Close<Result = void> = (result?: Result) => void;

/** Shows a `Sheet` over everything. Resolves with what it closes with: nothing if dismissed. */
export function openSheet<Result = void>(render: (close: Close<Result>) => ReactNode) {
  // Or it would go on typing into a field behind the sheet.
  if (Platform.OS !== 'web') Keyboard.dismiss();
  return new Promise<Result | undefined>((resolve) => {
    const id = ++lastId;
    const close: Close<Result> = (result) => {
      useOverlays.setState(({ open }) => ({ open: open.filter((overlay) => overlay.id !== id) }));
      resolve(result);
    };
    useOverlays.setState(({ open }) => ({
      open: [...open, { id, content: render(close), dismiss: close }],
    }));
  });
}

const DepthContext = createContext(0);

/** Whether a sheet is open above the one that asks or, asked outside any, at all. */
export function useIsCovered() {
  const depth = use(DepthContext);
  return useOverlays(({ open }) => open.length > depth);
}

/** Each sheet draws the next inside itself. */
export function NextSheet() {
  const depth = use(DepthContext);
  const overlay = useOverlays(({ open }) => open[depth]);
  useEffect(() => overlay && focus.dialogClosed, [overlay]);
  return (
    <DepthContext value={depth + 1}>
      <Fragment key={overlay?.id}>{overlay?.content}</Fragment>
    </DepthContext>
  );
}

/** Draws the open sheets, and dismisses them when it leaves the screen. */
export function SheetHost() {
  useEffect(() => () => useOverlays.getState().open.forEach((overlay) => overlay.dismiss()), []);
  // The host before this one dismisses its sheets only once this one has been drawn.
  const [lastBefore] = useState(lastId);
  const hasLeftovers = useOverlays(({ open }) => open.some(({ id }) => id <= lastBefore));
  return hasLeftovers ? null : <NextSheet />;
}
