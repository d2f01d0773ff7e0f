import { PickerField } from '@/components/form/ChoiceField';
import { FormScreen, FormSection } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Columns } from '@/components/layout';
import { useMe, useMembers } from '@/sync/hooks';
import { namedOptions } from '@/utils/options';
import { projectFields, type Project } from '@domain/records/project';
import { z } from 'zod';
import { PhotosSection } from './PhotosSection';
import { useSaveWithPhotos } from './useSaveWithPhotos';

const schema = z.object(projectFields);

export function ProjectForm({ project }: { project?: Project }) {
  const me = useMe();
  const members = useMembers();
  const { album, saveAndLeave } = useSaveWithPhotos('project', project);
  const defaults = {
    name: project?.name ?? '',
    location: project?.location ?? '',
    description: project?.description ?? '',
    ownerId: project?.ownerId ?? me.id,
  };
  const form = useZodForm(schema, defaults, (values) => saveAndLeave(values));
  return (
    <FormScreen
      title={project ? 'Edit project' : 'New project'}
      backTo="/projects"
      saveLabel="Save project"
      form={{ ...form, isDirty: form.isDirty || album.isUnsaved }}
    >
      <FormSection title="Project">
        <Columns minWidth={260}>
          <TextField form={form} name="name" label="Name" required autoCapitalize="words" />
          <TextField form={form} name="location" label="Location" autoCapitalize="words" />
          {project && members.length > 1 && (
            <PickerField form={form} name="ownerId" label="Agent" options={namedOptions(members)} />
          )}
        </Columns>
        <TextField form={form} name="description" label="Description" multiline />
      </FormSection>
      <PhotosSection album={album} isNew={!project} />
    </FormScreen>
  );
}
