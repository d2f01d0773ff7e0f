import { Row } from '@/components/Row';
import type { Project } from '@domain/records/project';
import { router } from 'expo-router';
import { useAvailability } from '../hooks/useAvailability';
import { SmallCover } from './SmallCover';

/** A project as one line in a card of other things. */
export function ProjectRow({ project: { id, name, location, imageIds } }: { project: Project }) {
  const { summary } = useAvailability(id);
  return (
    <Row
      leading={<SmallCover imageIds={imageIds} icon="business" />}
      title={name}
      detail={[location, summary].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/projects/${id}`)}
    />
  );
}
