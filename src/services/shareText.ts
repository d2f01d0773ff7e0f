import { Share } from 'react-native';
import { copyText } from './copyText';

/** Opens the system's share sheet or, in a browser that has none, copies the text. */
export async function shareText(message: string) {
  try {
    await Share.share({ message });
  } catch (error) {
    const wasDismissed = error instanceof Error && error.name === 'AbortError';
    if (!wasDismissed) await copyText(message);
  }
}
