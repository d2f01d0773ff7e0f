import { WithRecordToEdit } from '@/navigation/WithRecordToEdit';
import { ProjectForm } from '../form/ProjectForm';

export function EditProjectScreen() {
  return (
    <WithRecordToEdit type="project" listPath="/projects">
      {(project) => <ProjectForm project={project} />}
    </WithRecordToEdit>
  );
}
