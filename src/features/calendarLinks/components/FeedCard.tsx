import { Button } from '@/components/Button';
import { Card, Inset } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { copyText } from '@/services/copyText';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { useLinksCall } from '../hooks/useCalendarLinks';

export function FeedCard({ url }: { url: string | null }) {
  const opening = useLinksCall('/calendar/feed');
  return (
    <Card title="Apple Calendar and Outlook">
      <Text ink="supporting">
        Subscribe to a private feed of all your appointments. Your calendar app decides how often it
        looks, so a change can take hours to show.
      </Text>
      {url ? (
        <OpenFeed url={url} />
      ) : (
        <Inline>
          <Button
            variant="outlined"
            icon="add"
            label="Create a private address"
            busy={opening.isPending}
            onPress={() => opening.mutateAsync()}
          />
        </Inline>
      )}
    </Card>
  );
}

function OpenFeed({ url }: { url: string }) {
  const revoking = useLinksCall('/calendar/feed/revoke');

  async function revoke() {
    const agreed = await confirm({
      title: 'Revoke this address?',
      message: 'Calendars that use it stop updating. You can create a new one at any time.',
      confirmLabel: 'Revoke address',
      destructive: true,
    });
    if (agreed) await revoking.mutateAsync();
  }

  return (
    <>
      <Inset>
        <Text variant="label" selectable>
          {url}
        </Text>
        <Text variant="secondary" ink="supporting">
          Anyone who has this address can see your appointments.
        </Text>
      </Inset>
      <Inline wrap>
        <Button icon="copy" label="Copy address" onPress={() => copyText(url)} />
        {/* Android has no app that takes webcal: links. */}
        {Platform.OS !== 'android' && (
          <Button
            variant="outlined"
            label="Subscribe"
            onPress={() => openURL(url.replace(/^https?/, 'webcal'))}
          />
        )}
        <Button variant="outlined" label="Revoke" busy={revoking.isPending} onPress={revoke} />
      </Inline>
    </>
  );
}
