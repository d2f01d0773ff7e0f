import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NextSheet } from '../overlays';
import { ToastHost } from '../ToastHost';
import type { OverlayProps } from './types';

// A browser's dialog holds the focus by itself.
export { Fragment as UnderOverlays } from 'react';

export function Overlay({ label, onClose, style, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <GestureHandlerRootView style={style}>
        {children}
        <ToastHost />
        <NextSheet />
      </GestureHandlerRootView>
    </Modal>
  );
}
