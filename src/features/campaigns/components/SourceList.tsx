import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { SOURCE_LABELS } from '@domain/labels';
import { SOURCE_KINDS, type NamedSource, type SourceKind } from '@domain/records/source';
import sortBy from 'lodash/sortBy.js';
import { OriginGroups } from './OriginGroups';
import { OriginRow } from './OriginRow';
import { openSourceSheet } from './SourceSheet';

const ICONS: Record<SourceKind, IconName> = {
  phone: 'call',
  walk_in: 'walk',
  portal: 'globe',
  social: 'share-social',
  referral: 'people',
  other: 'shapes',
};

export function SourceList({ sources }: { sources: readonly NamedSource[] }) {
  if (sources.length === 0) {
    return (
      <EmptyState
        icon="globe"
        title="No named sources yet"
        hint="Name each portal, page or partner that sends you requests, to compare them in the report."
        action={<Button icon="add" label="Add a source" onPress={() => openSourceSheet()} />}
      />
    );
  }
  return (
    <OriginGroups
      origins={sortBy(sources, ({ kind }) => SOURCE_KINDS.indexOf(kind), 'name')}
      activeTitle="In use"
    >
      {(source) => (
        <OriginRow
          key={source.id}
          type="source"
          origin={source}
          icon={ICONS[source.kind]}
          detail={SOURCE_LABELS[source.kind]}
          onEdit={() => openSourceSheet(source)}
        />
      )}
    </OriginGroups>
  );
}
