import { useIsFocused, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { confirm } from '../confirm';
import { guardBrowserExits } from './guardBrowserExits';
import { useReloadGuard } from './useReloadGuard';

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** Asks before the screen, or the browser's tab, is left with typed text unsaved. */
export function useLeaveGuard(hasUnsaved: boolean) {
  const navigation = useNavigation();
  const pathname = usePathname();
  const formPath = useIsFocused() ? pathname : undefined;
  useReloadGuard(hasUnsaved);
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(
    () => (hasUnsaved ? guardBrowserExits(formPath, confirmDiscard) : undefined),
    [formPath, hasUnsaved],
  );
}
