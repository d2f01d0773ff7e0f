import type { Text } from 'react-native';

/** Keeps the keyboard's place, and the browser tab's name. A phone does both by itself. */
export const focus = {
  titleShown(_title: Text | null, _tabName: string) {},
  screenChanged() {},
  dialogClosed() {},
  followArrowKey(_event: KeyboardEvent) {},
};
