import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Column } from './layout';
import { PillTabs, type Tab } from './PillTabs';

type Panel = Tab & { content: ReactNode };

/** Tabs whose choice is kept in the address as `?tab=`, so that a link or a reload finds it. */
export function TabbedPanels({ panels }: { panels: readonly [Panel, ...(Panel | false)[]] }) {
  const { tab } = useLocalSearchParams();
  const offered = panels.filter((panel) => panel !== false);
  const current = offered.find(({ key }) => key === tab) ?? panels[0];
  return (
    <>
      <PillTabs
        tabs={offered}
        current={current.key}
        onChange={(key) => router.setParams({ tab: key })}
      />
      <Column key={current.key} role="tabpanel" aria-label={current.label}>
        {current.content}
      </Column>
    </>
  );
}
