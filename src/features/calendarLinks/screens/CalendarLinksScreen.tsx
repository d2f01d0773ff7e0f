import { Fetched } from '@/components/Fetched';
import { Screen } from '@/components/Screen';
import { FeedCard } from '../components/FeedCard';
import { GoogleLinkCard } from '../components/GoogleLinkCard';
import { useCalendarLinks } from '../hooks/useCalendarLinks';

export function CalendarLinksScreen() {
  return (
    <Screen title="Other calendars" backTo="/settings">
      <Fetched query={useCalendarLinks()}>
        {(links) => (
          <>
            <GoogleLinkCard links={links} />
            <FeedCard url={links.feedUrl} />
          </>
        )}
      </Fetched>
    </Screen>
  );
}
