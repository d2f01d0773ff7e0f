import { toast } from '@/components/toast';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export async function copyText(text: string) {
  if (!(await setStringAsync(text))) throw new Error('This device does not allow copying');
  toast.success('Copied');
}

/** Opens the system's share sheet or, in a browser that has none, copies the text. */
export async function shareText(message: string) {
  try {
    await Share.share({ message });
  } catch (error) {
    const wasDismissed = error instanceof Error && error.name === 'AbortError';
    if (!wasDismissed) await copyText(message);
  }
}
