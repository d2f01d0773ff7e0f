import { toast } from '@/components/toast';
import { setStringAsync } from 'expo-clipboard';

export async function copyText(text: string) {
  if (!(await setStringAsync(text))) throw new Error('This device does not allow copying');
  toast.success('Copied');
}
