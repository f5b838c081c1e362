/** A kind of record that holds files. To add one, append an entry to `ATTACHMENT_REFERENCES`. */
interface AttachmentReference {
  /** `FROM … WHERE …`: the records that refer to the row `attachments`. */
  source: string;
  /** Whether the user with the ID `$1` may read such a record. */
  readCondition: string;
}

function buildAdministratorCondition(orgIdColumn: string): string {
  return `EXISTS (
    SELECT FROM organisation_members
    WHERE org_id = ${orgIdColumn} AND user_id = $1 AND is_active AND is_administrator)`;
}

const ATTACHMENT_REFERENCES: AttachmentReference[] = [
  {
    source: `FROM support_message_attachments files
      JOIN support_messages messages ON messages.id = files.message_id
      JOIN support_requests requests ON requests.id = messages.request_id
      WHERE files.attachment_id = attachments.id`,
    readCondition: `requests.user_id = $1
      OR EXISTS (SELECT FROM users WHERE id = $1 AND is_support_agent)`,
  },
  {
    source: `FROM expense_items items
      JOIN expense_report_details reports ON reports.id = items.report_id
      WHERE items.attachment_id = attachments.id`,
    readCondition: `EXISTS (
      SELECT FROM project_memberships
      WHERE project_id = reports.project_id AND org_id = reports.org_id AND user_id = $1
        AND (can_approve OR user_id = reports.filed_by))`,
  },
  {
    source: 'FROM cost_items WHERE cost_items.attachment_id = attachments.id',
    readCondition: buildAdministratorCondition('cost_items.org_id'),
  },
  {
    source:
      'FROM statement_snapshots snapshots WHERE snapshots.attachment_ids ? attachments.id::text',
    readCondition: buildAdministratorCondition('snapshots.org_id'),
  },
  {
    source: `FROM cost_adjustment_attachments evidence
      JOIN cost_adjustments adjustments ON adjustments.id = evidence.adjustment_id
      WHERE evidence.attachment_id = attachments.id`,
    readCondition: buildAdministratorCondition('adjustments.org_id'),
  },
];

function joinExistenceTests(toSubquery: (reference: AttachmentReference) => string): string {
  const tests = ATTACHMENT_REFERENCES.map(
    (reference) => `EXISTS (SELECT ${toSubquery(reference)})`,
  );
  return `(${tests.join(' OR ')})`;
}

export const IS_REFERENCED_SQL = joinExistenceTests(({ source }) => source);

/** Until a record refers to it, a file is readable by its owner alone. `$1` is the user's ID. */
export const IS_READABLE_SQL = `(
  ${joinExistenceTests(({ source, readCondition }) => `${source} AND (${readCondition})`)}
  OR (attachments.owner_id = $1 AND NOT ${IS_REFERENCED_SQL}))`;
