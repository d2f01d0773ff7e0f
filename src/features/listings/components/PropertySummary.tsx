import { Card } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { PhotoMosaic } from '@/features/photos/components/PhotoMosaic';
import { WaitingMark } from '@/sync/WaitingMark';
import type { ReactNode } from 'react';
import { PlaceLine } from './PlaceLine';

interface Props {
  record: { id: string; imageIds: string[] };
  title: string;
  place: string | null;
  children: ReactNode;
}

/** The card that heads the page of a listing or a project. */
export function PropertySummary({ record, title, place, children }: Props) {
  return (
    <Card role="region" aria-label="Summary">
      <PhotoMosaic ids={record.imageIds} />
      <Column gap={2}>
        <Inline>
          <Text variant="heading" level={2} selectable>
            {title}
          </Text>
          <WaitingMark recordId={record.id} />
        </Inline>
        <PlaceLine place={place} />
        {children}
      </Column>
    </Card>
  );
}
