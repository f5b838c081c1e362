import type { RequestContext } from '../../http/context';
import { requireProjectRole } from '../access/service';
import { selectPartners } from './queries';
import type { Partner } from './schemas';

export async function listPartners(context: RequestContext, projectId: string): Promise<Partner[]> {
  await requireProjectRole(context, projectId, 'staff');
  return selectPartners(context.database, projectId);
}
