import { Button } from '@/components/Button';
import { toast } from '@/components/toast';
import { useSession } from '../useSession';

export function ResendCodeButton({ email }: { email: string }) {
  const { calls } = useSession();
  async function resend() {
    await calls.mailCode(email);
    toast.success('A new code is on its way');
  }
  return <Button variant="quiet" label="Send a new code" onPress={resend} />;
}
