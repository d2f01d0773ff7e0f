import { ConfirmEmailNotice } from '@/auth/components/ConfirmEmailNotice';
import { Column, Columns } from '@/components/layout';
import { Page, PageScroll } from '@/components/Screen';
import { AlertsInvitation } from '@/features/alerts/components/AlertsInvitation';
import { AwaitingOutcomeCard } from '@/features/appointments/components/AwaitingOutcomeCard';
import { TodaysAppointmentsCard } from '@/features/appointments/components/TodaysAppointmentsCard';
import { CallListCard } from '@/features/followUps/components/CallListCard';
import { RankCard } from '@/features/league/components/RankCard';
import { OpenTasksCard } from '@/features/tasks/components/OpenTasksCard';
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
        <AlertsInvitation />
        <FirstStepsCard />
        <RequestTiles />
        <Columns minWidth={400}>
          <Column>
            <TodaysAppointmentsCard />
            <CallListCard />
          </Column>
          <Column>
            <OpenTasksCard />
            <NewRequestsCard />
            <AwaitingOutcomeCard />
            <RankCard />
          </Column>
        </Columns>
      </PageScroll>
    </Page>
  );
}
