import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { FeedCard } from '../components/FeedCard';
import { GoogleLinkCard } from '../components/GoogleLinkCard';
import { useCalendarLinks } from '../hooks/useCalendarLinks';

export function CalendarLinksScreen() {
  return (
    <Screen title="Other calendars" backTo="/settings">
      <LinkCards />
    </Screen>
  );
}

function LinkCards() {
  const { data: links, error, refetch } = useCalendarLinks();
  if (links) {
    return (
      <>
        <GoogleLinkCard links={links} />
        <FeedCard url={links.feedUrl} />
      </>
    );
  }
  if (!error) return <Skeleton cards={2} />;
  return (
    <EmptyState
      icon="cloud-offline"
      title="Your calendar links could not be loaded"
      hint={error.message}
      action={<Button variant="outlined" label="Try again" onPress={() => refetch()} />}
    />
  );
}
