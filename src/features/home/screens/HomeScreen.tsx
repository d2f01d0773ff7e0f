import { ConfirmEmailNotice } from '@/auth/components/ConfirmEmailNotice';
import { Page, PageScroll } from '@/components/Screen';
import { CallListCard } from '@/features/followUps/components/CallListCard';
import { FirstStepsCard } from '../components/FirstStepsCard';
import { HomeBanner } from '../components/HomeBanner';
import { HomeHeader } from '../components/HomeHeader';
import { NewRequestsCard } from '../components/NewRequestsCard';
import { RequestTiles } from '../components/RequestTiles';

export function HomeScreen() {
  return (
    <Page>
      <HomeHeader />
      <PageScroll>
        <HomeBanner />
        <ConfirmEmailNotice />
        <FirstStepsCard />
        <RequestTiles />
        <CallListCard />
        <NewRequestsCard />
      </PageScroll>
    </Page>
  );
}
