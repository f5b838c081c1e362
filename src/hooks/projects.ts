import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../lib/queryClient';

export const projectListQuery = queryOptions({
  queryKey: ['projects'],
  queryFn: async () => (await sendApiRequest('get', '/projects', {})).items,
  ...PERSISTED_QUERY_OPTIONS,
});

function getProjectQuery(projectId: string) {
  return queryOptions({
    queryKey: ['projects', projectId],
    queryFn: () => sendApiRequest('get', '/projects/{projectId}', { path: { projectId } }),
    // The list holds whole projects, so a project opens at once, and offline too.
    initialData: () =>
      queryClient.getQueryData(projectListQuery.queryKey)?.find(({ id }) => id === projectId),
    initialDataUpdatedAt: 0,
  });
}

export function useProjects() {
  return useQuery(projectListQuery);
}

export function useProject(projectId: string) {
  return useQuery(getProjectQuery(projectId));
}

export function useCreateProject() {
  return useMutation({
    mutationFn: (body: Schema<'ProjectInput'>) => sendWrite('post', '/projects', { body }),
    onSuccess: (project) => queryClient.setQueryData(getProjectQuery(project.id).queryKey, project),
  });
}

export function useUpdateProject({ id: projectId, version }: Schema<'Project'>) {
  return useMutation({
    mutationFn: (input: Omit<Schema<'ProjectUpdate'>, 'version'>) =>
      sendWrite('put', '/projects/{projectId}', {
        path: { projectId },
        body: { ...input, version },
      }),
    onSuccess: (project) => queryClient.setQueryData(getProjectQuery(projectId).queryKey, project),
  });
}

export function useDeleteProject(projectId: string) {
  return useMutation({
    mutationFn: () => sendWrite('delete', '/projects/{projectId}', { path: { projectId } }),
    onSuccess: () =>
      queryClient.setQueryData(projectListQuery.queryKey, (projects) =>
        projects?.filter(({ id }) => id !== projectId),
      ),
  });
}
