import sortBy from 'lodash/sortBy.js';
import type { KeyboardEvent } from 'react';
import { View, type ViewProps } from 'react-native';

export function ListCell(props: ViewProps) {
  return <View {...props} {...{ onKeyDownCapture: lineUpForTab }} />;
}

/** Recycled rows lie in the page in any order, and Tab would follow that order. */
function lineUpForTab({ key, currentTarget: cell }: KeyboardEvent<HTMLElement>) {
  if (key !== 'Tab') return;
  const cells = sortBy([...(cell.parentElement?.children ?? [])], 'offsetTop', 'offsetLeft');
  const place = cells.indexOf(cell);
  // This cell stays put, as moving it would drop the focus.
  cell.before(...cells.slice(0, place));
  cell.after(...cells.slice(place + 1));
}
