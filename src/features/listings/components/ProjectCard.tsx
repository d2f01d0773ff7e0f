import { Pill } from '@/components/Pill';
import type { Project } from '@domain/records/project';
import { countOf } from '@domain/text/plural';
import { memo } from 'react';
import { useAvailability } from '../hooks/useAvailability';
import { AvailabilityBar } from './AvailabilityBar';
import { CoverCard } from './CoverCard';

export const ProjectCard = memo(function ProjectCard({
  project,
  isOpen,
}: {
  project: Project;
  isOpen?: boolean;
}) {
  const availability = useAvailability(project.id);
  return (
    <CoverCard
      record={project}
      path={`/projects/${project.id}`}
      title={project.name}
      place={project.location}
      icon="business"
      tag={<Pill label={countOf(availability.listings.length, 'listing')} tone="green" />}
      isOpen={isOpen}
    >
      <AvailabilityBar {...availability} />
    </CoverCard>
  );
});
