import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress(): unknown;
}

interface Extras {
  detail?: string;
  action?: ToastAction;
}

const show =
  (type: 'success' | 'error' | 'info') =>
  (title: string, { detail, action }: Extras = {}) => {
    const visibilityTime = action || type === 'error' ? 7000 : 2500;
    // A tick later, so that a sheet that is closing does not take the toast with it.
    setTimeout(() =>
      Toast.show({ type, text1: title, text2: detail, props: { action }, visibilityTime }),
    );
  };

export const toast = { success: show('success'), error: show('error'), info: show('info') };

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : 'Something went wrong';

/** Runs what a user asked for, and tells them if it fails. */
export async function reportingErrors(action: () => unknown) {
  try {
    await action();
  } catch (error) {
    toast.error('That did not work', { detail: messageOf(error) });
  }
}
