import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { Screen } from '@/components/Screen';
import { TabbedPanels } from '@/components/TabbedPanels';
import { Text } from '@/components/Text';
import { PhotosCard } from '@/features/photos/components/PhotosCard';
import { WithRecord } from '@/navigation/WithRecord';
import { useMemberName, usePermissions } from '@/sync/hooks';
import { formatDay } from '@/utils/dates';
import type { Project } from '@domain/records/project';
import { AvailabilityBar } from '../components/AvailabilityBar';
import { OwnerActions } from '../components/OwnerActions';
import { ProjectListings } from '../components/ProjectListings';
import { PropertySummary } from '../components/PropertySummary';
import { useAvailability } from '../hooks/useAvailability';

export function ProjectDetailScreen() {
  return (
    <WithRecord type="project" listPath="/projects">
      {(project) => <ProjectDetail project={project} />}
    </WithRecord>
  );
}

function ProjectDetail({ project }: { project: Project }) {
  const { id, name, location, description, imageIds } = project;
  const { mayEdit } = usePermissions('project', project);
  const { listings, ...availability } = useAvailability(id);
  const agent = useMemberName(project.ownerId);

  const overview = (
    <>
      <Card title="Details">
        {description !== '' && <Text selectable>{description}</Text>}
        <Facts
          facts={[
            ['Agent', agent],
            ['Added', formatDay(project.createdAt)],
          ]}
        />
      </Card>
      <ProjectListings projectId={id} listings={listings} />
    </>
  );
  return (
    <Screen
      title="Project"
      tabName={project.name}
      backTo="/projects"
      actions={mayEdit && <OwnerActions type="project" id={id} />}
    >
      <PropertySummary record={project} title={name} place={location}>
        <AvailabilityBar {...availability} />
      </PropertySummary>
      <TabbedPanels
        panels={[
          { key: 'overview', label: 'Overview', content: overview },
          {
            key: 'photos',
            label: 'Photos',
            count: imageIds.length,
            content: <PhotosCard type="project" id={id} mayEdit={mayEdit} />,
          },
        ]}
      />
    </Screen>
  );
}
