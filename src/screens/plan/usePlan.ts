import { usePartners } from '../../hooks/partners';
import { useProject } from '../../hooks/projects';
import { useWorkPackages } from '../../hooks/workPackages';
import type { Schema } from '../../lib/apiContract';

export interface Plan {
  project: Schema<'Project'>;
  partners: readonly Schema<'Partner'>[];
  workPackages: readonly Schema<'WorkPackage'>[];
}

/** What the plan's forms choose from. `plan` is undefined until all of `queries` have data. */
export function usePlan(projectId: string) {
  const projectQuery = useProject(projectId);
  const partnersQuery = usePartners(projectId);
  const workPackagesQuery = useWorkPackages(projectId);
  const project = projectQuery.data;
  const partners = partnersQuery.data;
  const workPackages = workPackagesQuery.data;
  const plan: Plan | undefined = project &&
    partners &&
    workPackages && { project, partners, workPackages };
  return { plan, queries: [projectQuery, partnersQuery, workPackagesQuery] };
}
