import type { ReportFormat } from '@consorta/domain/documentRules';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import type { DocumentRequest } from '../../lib/documentDownload';
import { DocumentRow } from './DocumentRow';

type Props = {
  isDraft: boolean;
  isSuperseded: boolean;
  createRequest(format: ReportFormat): DocumentRequest;
  /** Further rows. */
  children?: ReactNode;
};

export function ExportSection({ isDraft, isSuperseded, createRequest, children }: Props) {
  return (
    <>
      <ListCard>
        <DocumentRow
          icon="document-text"
          title="PDF"
          subtitle="Read, print or share"
          request={createRequest('pdf')}
        />
        <DocumentRow
          icon="grid"
          title="Spreadsheet"
          subtitle="XLSX · share or save"
          request={createRequest('xlsx')}
        />
        {children}
      </ListCard>
      {isDraft && (
        <Notice
          tone="warning"
          icon="create"
          title="Exports are marked as drafts"
          message="The figures can change until the period is submitted."
        />
      )}
      {isSuperseded && (
        <Notice
          tone="neutral"
          icon="archive"
          title="Exports are marked as superseded"
          message="They show this version as it was submitted, before the period was reopened."
        />
      )}
    </>
  );
}
