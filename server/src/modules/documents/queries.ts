import type { ApprovalStatus } from '@consorta/domain/approvalStatus';
import type { AttachmentMimeType } from '@consorta/domain/attachmentRules';
import type { DateRange } from '@consorta/domain/dateRange';
import type { DatedHours } from '@consorta/domain/workingTime';
import { queryRow, queryRows, type Queryable } from '../../database/query';
import type { PartnerKey } from '../partners/schemas';
import type { Project } from '../projects/schemas';

export type DocumentProject = Pick<
  Project,
  'acronym' | 'title' | 'grantNumber' | 'startDate' | 'durationMonths'
>;

export function selectProject(database: Queryable, projectId: string) {
  return queryRow<DocumentProject>(
    database,
    `SELECT acronym, title, grant_number AS "grantNumber", start_date AS "startDate",
       duration_months AS "durationMonths"
     FROM projects WHERE id = $1`,
    [projectId],
  );
}

export interface DeclaredMonth {
  userId: string;
  startDate: string;
  status: ApprovalStatus;
  submittedAt: string | null;
  reviewedAt: string | null;
  reviewerName: string | null;
  isSelfApproved: boolean;
  entries: (DatedHours & { wpId: string })[];
}

/** The organisation's timesheets with their entries in `range`, or only those of `userId`. */
export function selectDeclaredMonths(
  database: Queryable,
  { projectId, orgId }: PartnerKey,
  range: DateRange,
  userId?: string,
) {
  return queryRows<DeclaredMonth>(
    database,
    `SELECT user_id AS "userId", start_date AS "startDate", status, submitted_at AS "submittedAt",
       reviewed_at AS "reviewedAt", reviewers.display_name AS "reviewerName",
       reviewed_by IS NOT DISTINCT FROM user_id AS "isSelfApproved",
       json_agg(json_build_object('date', date, 'wpId', work_package_id, 'hours', hours::text))
         AS entries
     FROM timesheets
     JOIN timesheet_entries ON timesheet_id = timesheets.id AND date BETWEEN $3 AND $4
     LEFT JOIN users reviewers ON reviewers.id = reviewed_by
     WHERE project_id = $1 AND org_id = $2 AND end_date >= $3 AND start_date <= $4
       AND ($5::uuid IS NULL OR user_id = $5)
     GROUP BY timesheets.id, reviewers.id`,
    [projectId, orgId, range.startDate, range.endDate, userId],
  );
}

export interface EvidenceFile {
  id: string;
  fileName: string;
  mimeType: AttachmentMimeType;
  sizeBytes: number;
  storageKey: string;
}

export function selectEvidenceFiles(database: Queryable, attachmentIds: readonly string[]) {
  return queryRows<EvidenceFile>(
    database,
    `SELECT id, file_name AS "fileName", mime_type AS "mimeType", size_bytes AS "sizeBytes",
       storage_key AS "storageKey"
     FROM attachments WHERE id = ANY($1) AND upload_state = 'uploaded'`,
    [attachmentIds],
  );
}
