import { refetchOnReturn } from '@/api/refetchOnReturn';
import { FirstSyncScreen } from '@/auth/screens/FirstSyncScreen';
import { NewPasswordScreen } from '@/auth/screens/NewPasswordScreen';
import { TeamSetupScreen } from '@/auth/screens/TeamSetupScreen';
import { AccountContext, useAccount, useSessionState } from '@/auth/useSession';
import { resetListFilters } from '@/components/list/listFilters';
import { UnderOverlays } from '@/components/Overlay';
import { SheetHost } from '@/components/overlays';
import { useSelect, useSync } from '@/sync/hooks';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { findFocusedRoute, useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { Shell } from './Shell';

/** Lets through someone who is signed in, has a team, and holds its first records. */
export function TeamLayout() {
  const { restored, account, notice } = useSessionState((session) => session);
  if (!restored) return null;
  if (!account) return <ToSignIn returnsHere={notice === null || notice === 'expired'} />;

  const screen = account.sync ? <OpenTeam /> : <TeamSetupScreen />;
  return (
    <AccountContext value={account}>
      <AccountScope key={`${account.user.id} ${account.user.teamId}`}>
        {notice === 'passwordEnded' ? <NewPasswordScreen /> : screen}
      </AccountScope>
    </AccountContext>
  );
}

function ToSignIn({ returnsHere }: { returnsHere: boolean }) {
  // On Android the router has no address until it has drawn a screen, only the link's own path.
  const linkedPath = useNavigationState((state) => findFocusedRoute(state)?.path);
  const [next] = useState(useUnstableGlobalHref() || linkedPath?.replace(/^\/?/, '/') || '/');
  return (
    <Redirect
      href={{ pathname: '/sign-in', params: returnsHere && next !== '/' ? { next } : {} }}
    />
  );
}

/** What is held in memory for one user goes when they do. */
function AccountScope({ children }: { children: ReactNode }) {
  // Offline, a call should fail and say so, not wait unseen.
  const [queries] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, gcTime: Infinity },
          mutations: { networkMode: 'always', gcTime: 0 },
        },
      }),
  );
  useEffect(() => resetListFilters, []);
  useEffect(() => refetchOnReturn(), []);
  return (
    <QueryClientProvider client={queries}>
      <UnderOverlays>{children}</UnderOverlays>
      {useAccount().sync ? <TeamSheets /> : <SheetHost />}
    </QueryClientProvider>
  );
}

function useIsTeamOpen() {
  const { userId, teamId } = useSync().owner;
  return useSelect((records) =>
    Boolean(records.get('user', userId) && records.get('team', teamId)),
  );
}

function OpenTeam() {
  return useIsTeamOpen() ? <Shell /> : <FirstSyncScreen />;
}

/** A sheet cannot outlast the records that it shows, as when the stored copy proves damaged. */
function TeamSheets() {
  return <SheetHost key={String(useIsTeamOpen())} />;
}
