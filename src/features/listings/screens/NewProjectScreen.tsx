import { ProjectForm } from '../form/ProjectForm';

export function NewProjectScreen() {
  return <ProjectForm />;
}
