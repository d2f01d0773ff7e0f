import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { WelcomeFrame } from '@/components/WelcomeFrame';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { ErrorBoundaryProps } from 'expo-router';
import { StyleSheet } from 'react-native';

const TITLE = 'Something went wrong';

// The session lives outside React, so the queue keeps sending behind both of these.
const COMFORT = 'Everything you saved is safe on this device and will still sync.';

/** In place of the whole app. */
export function ErrorScreen(failure: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <WelcomeFrame title={TITLE} subtitle={COMFORT}>
        <Retry {...failure} />
      </WelcomeFrame>
    </ThemeProvider>
  );
}

/** In place of one screen, so that the others stay within reach. */
export function BrokenScreen(failure: ErrorBoundaryProps) {
  return (
    <Screen title={TITLE} backTo="/">
      <EmptyState
        icon="warning"
        title="This screen could not be shown"
        hint={COMFORT}
        action={<Retry {...failure} />}
      />
    </Screen>
  );
}

function Retry({ error, retry }: ErrorBoundaryProps) {
  return (
    <>
      <Button label="Try again" onPress={retry} />
      <Text variant="secondary" ink="supporting" selectable style={styles.cause}>
        {error.message}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ cause: { marginTop: 8, textAlign: 'center' } });
