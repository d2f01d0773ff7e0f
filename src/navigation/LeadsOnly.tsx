import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useMe } from '@/sync/hooks';
import { isLead } from '@domain/access';
import type { ReactNode } from 'react';

/** Stands in for a lead's screen when an agent follows a link to it. */
export function LeadsOnly({ title, children }: { title: string; children: ReactNode }) {
  if (isLead(useMe())) return children;
  return (
    <Screen title={title} backTo="/">
      <EmptyState
        icon="lock-closed"
        title="This is for team leads"
        hint="Ask a lead if something here should change."
      />
    </Screen>
  );
}
