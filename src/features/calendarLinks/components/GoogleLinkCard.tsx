import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { Inline } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { CalendarLinks } from '@domain/appointments/calendarLinks';
import { useLinksCall } from '../hooks/useCalendarLinks';
import { useGoogleLinking } from '../hooks/useGoogleLinking';

export function GoogleLinkCard({
  links: { isGoogleSetUp, googleEmail },
}: {
  links: CalendarLinks;
}) {
  const linking = useGoogleLinking();
  const unlinking = useLinksCall('/google/unlink');

  async function unlink() {
    const agreed = await confirm({
      title: 'Unlink Google?',
      message:
        'Events stay in your calendar, but stop following their appointments until you link again.',
      confirmLabel: 'Unlink',
      destructive: true,
    });
    if (agreed) await unlinking.mutateAsync();
  }

  return (
    <Card title="Google Calendar">
      <Text ink="supporting">
        Appointments with sync on go to your main calendar and follow every change. Nobody is
        invited, and changes made in Google do not come back.
      </Text>
      {!isGoogleSetUp && (
        <Notice
          title="Calendar sync is not set up"
          detail="Ask whoever runs your Keyturn server to connect it to Google. The feed below works without it."
        />
      )}
      {linking.failure !== undefined && (
        <Notice tone="red" title="Google was not linked" detail={linking.failure} />
      )}
      {googleEmail ? (
        <Row
          icon="checkmark-circle"
          title="Linked"
          detail={googleEmail}
          trailing={
            <Button
              variant="outlined"
              label="Unlink"
              aria-label="Unlink Google"
              busy={unlinking.isPending}
              onPress={unlink}
            />
          }
        />
      ) : (
        isGoogleSetUp && (
          <Inline>
            <Button
              icon="link"
              label="Link Google account"
              busy={linking.isBusy}
              onPress={linking.start}
            />
          </Inline>
        )
      )}
    </Card>
  );
}
