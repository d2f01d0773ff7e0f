import { Button } from '@/components/Button';
import { WelcomeFrame } from '@/components/WelcomeFrame';
import { router } from 'expo-router';

export function NotFoundScreen() {
  return (
    <WelcomeFrame title="No such page" subtitle="The link may be mistyped or out of date.">
      <Button label="Go to Home" onPress={() => router.replace('/')} />
    </WelcomeFrame>
  );
}
