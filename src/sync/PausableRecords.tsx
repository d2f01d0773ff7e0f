import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { ScreenStateContext, useSync } from './hooks';

/** While paused, no change redraws what is inside. It catches up before its next frame. */
export function PausableRecords({ paused, children }: { paused: boolean; children: ReactNode }) {
  const { state } = useSync();
  const [follower] = useState(() => createStore(state.getState));
  useLayoutEffect(() => {
    if (paused) return undefined;
    const follow = () => follower.setState(state.getState(), true);
    follow();
    return state.subscribe(follow);
  }, [follower, paused, state]);
  return <ScreenStateContext value={follower}>{children}</ScreenStateContext>;
}
