import { ConfirmEmailNotice } from '@/auth/components/ConfirmEmailNotice';
import { Page, PageScroll } from '@/components/Screen';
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
        <RequestTiles />
        <NewRequestsCard />
      </PageScroll>
    </Page>
  );
}
