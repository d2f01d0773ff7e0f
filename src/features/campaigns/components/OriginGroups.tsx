import { RowGroup } from '@/components/Row';
import type { Campaign } from '@domain/records/campaign';
import type { NamedSource } from '@domain/records/source';
import type { ReactNode } from 'react';

export function OriginGroups<Origin extends Campaign | NamedSource>({
  origins,
  activeTitle,
  children,
}: {
  origins: readonly Origin[];
  activeTitle: string;
  children(origin: Origin): ReactNode;
}) {
  return [activeTitle, 'Retired'].map((title) => {
    const group = origins.filter(({ active }) => active === (title === activeTitle));
    return (
      group.length > 0 && (
        <RowGroup key={title} title={title}>
          {group.map(children)}
        </RowGroup>
      )
    );
  });
}
