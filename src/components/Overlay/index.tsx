import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { NextSheet, useIsCovered } from '../overlays';
import type { OverlayProps } from './types';

/**
 * Covers the window. It is no `Modal`: iOS loses one that opens while another closes, and leaves
 * one on screen, taking every touch, if it closes together with the one above it.
 */
export function Overlay({ label, onClose, style, children }: OverlayProps) {
  useAndroidBack(!useIsCovered(), onClose);
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, style]}
    >
      <UnderOverlays>{children}</UnderOverlays>
      <NextSheet />
    </View>
  );
}

/** Keeps screen readers out of what an overlay covers. */
export function UnderOverlays({ children }: { children: ReactNode }) {
  return (
    <View collapsable={false} aria-hidden={useIsCovered()} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
