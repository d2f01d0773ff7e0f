import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { WelcomeFrame } from '@/components/WelcomeFrame';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { ErrorBoundaryProps } from 'expo-router';

/** The session lives outside React, so the queue keeps sending behind this screen. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <WelcomeFrame
        title="Something went wrong"
        subtitle="Everything you saved is safe on this device and will still sync."
      >
        <Button label="Try again" onPress={retry} />
        <Text variant="secondary" ink="supporting" selectable>
          {error.message}
        </Text>
      </WelcomeFrame>
    </ThemeProvider>
  );
}
