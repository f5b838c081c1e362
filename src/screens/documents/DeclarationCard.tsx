import { listYears } from '@consorta/domain/dateRange';
import { ListCard } from '../../components/Card';
import { createDeclarationRequest } from '../../hooks/documents';
import { useProject } from '../../hooks/projects';
import type { Schema } from '../../lib/apiContract';
import { DocumentRow } from './DocumentRow';

/** A project month across New Year belongs to two declarations. */
export function DeclarationCard({ timesheet }: { timesheet: Schema<'TimesheetMonth'> }) {
  const project = useProject(timesheet.projectId).data;
  if (!project) {
    return null;
  }
  return (
    <ListCard>
      {listYears(timesheet).map((year) => (
        <DocumentRow
          key={`${timesheet.userId}/${year}`}
          icon="document-text"
          title={`Time declaration ${year}`}
          subtitle="PDF · days and signatures by month"
          request={createDeclarationRequest(project, timesheet, year)}
        />
      ))}
    </ListCard>
  );
}
