import { ConfirmEmailNotice } from '@/auth/components/ConfirmEmailNotice';
import { useSignOut } from '@/auth/useSignOut';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { DevicesRow } from '@/features/account/components/DevicesRow';
import { PasswordRow } from '@/features/account/components/PasswordRow';
import { YourDataGroup } from '@/features/account/components/YourDataGroup';
import { AlertSettings } from '@/features/alerts/components/AlertSettings';
import { CalendarLinksRow } from '@/features/calendarLinks/components/CalendarLinksRow';
import { SyncStatusRow } from '@/features/changes/components/SyncStatusRow';
import { RecentlyDeletedRow } from '@/features/deleted/components/RecentlyDeletedRow';
import { ProfileCard } from '../components/ProfileCard';
import { ThemeRow } from '../components/ThemeRow';

export function SettingsScreen() {
  const signOut = useSignOut();
  return (
    <Screen title="Settings">
      <ConfirmEmailNotice />
      <ProfileCard />
      <AlertSettings />
      <RowGroup title="This device">
        <ThemeRow />
        <SyncStatusRow />
      </RowGroup>
      <RowGroup title="Records">
        <RecentlyDeletedRow />
      </RowGroup>
      <RowGroup title="Account">
        <CalendarLinksRow />
        <PasswordRow />
        <DevicesRow />
        <Row
          icon="log-out"
          tone="grey"
          title="Sign out"
          detail="Clears your team’s records from this device"
          onPress={signOut}
        />
      </RowGroup>
      <YourDataGroup />
    </Screen>
  );
}
