import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PillTabs } from '@/components/PillTabs';
import { WelcomeFrame } from '@/components/WelcomeFrame';
import { DeleteAccountButton } from '@/features/account/components/DeleteAccountButton';
import { useEffect, useState } from 'react';
import { CreateTeamForm } from '../components/CreateTeamForm';
import { JoinTeamForm } from '../components/JoinTeamForm';
import { useSession, useSessionState } from '../useSession';

const TABS = [
  { key: 'create', label: 'Start a team', icon: 'flag' },
  { key: 'join', label: 'Join a team', icon: 'enter' },
] as const;

export function TeamSetupScreen() {
  const session = useSession();
  const wasRemoved = useSessionState(({ notice }) => notice === 'removed');
  const [tab, setTab] = useState<'create' | 'join'>('create');
  useEffect(() => void session.recheck(), [session]);

  return (
    <WelcomeFrame
      title="Set up your team"
      subtitle="Working alone? Start a team of one. You can invite colleagues later."
    >
      {wasRemoved && (
        <Notice
          tone="orange"
          title="You are no longer in your team"
          detail="Its records have been cleared from this device."
        />
      )}
      <PillTabs tabs={TABS} current={tab} onChange={setTab} />
      {tab === 'create' ? <CreateTeamForm /> : <JoinTeamForm />}
      <Button variant="quiet" label="Sign out" onPress={() => session.signOut()} />
      <DeleteAccountButton />
    </WelcomeFrame>
  );
}
