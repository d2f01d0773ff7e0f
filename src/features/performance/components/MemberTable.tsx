import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { FigureTable } from '@/components/charts/FigureTable';
import { memberName } from '@/sync/hooks';
import { router } from 'expo-router';
import groupBy from 'lodash/groupBy.js';
import { useMemo } from 'react';
import { activityOf, entriesOf } from '../activity';
import { FIGURES } from '../figures';
import type { Performance } from '../hooks/usePerformance';
import { figureColumn, nameColumn } from '../tableColumns';

export function MemberTable({ performance: { activity, records } }: { performance: Performance }) {
  const rows = useMemo(() => {
    const byMember = groupBy(entriesOf(activity), 'userId');
    for (const { id } of records.list('user')) byMember[id] ??= [];
    return Object.entries(byMember).map(([id, own]) => ({
      id,
      name: memberName(records, id),
      activity: activityOf(own),
    }));
  }, [activity, records]);

  return (
    <Card>
      <FigureTable
        label="Figures by member"
        items={rows}
        sortedBy={FIGURES.wins.short}
        name={{
          ...nameColumn('Member'),
          leading: ({ name }) => <Avatar name={name} size={28} />,
          onPress: ({ id }) => router.setParams({ member: id, tab: 'overview' }),
        }}
        figures={Object.values(FIGURES).map(figureColumn)}
      />
    </Card>
  );
}
