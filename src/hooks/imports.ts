import type { DateOrder, HoursScope, SpreadsheetFormat } from '@consorta/domain/importRules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createDocumentRequest } from '../lib/documentDownload';
import { queryClient } from '../lib/queryClient';
import { pickSpreadsheet, uploadSpreadsheet, type Spreadsheet } from '../lib/spreadsheetUpload';
import { getServices } from '../services/registry';

const PAYROLL_PATH = '/organisations/{orgId}/payroll-import';
const HOURS_PATH = '/projects/{projectId}/hours-import/{scope}';
const PREVIEW_QUERY_KEY = 'importPreviews';

export type ImportTarget =
  | { kind: 'payroll'; path: { orgId: string } }
  | { kind: 'hours'; path: { projectId: string; scope: HoursScope } };

export interface ImportConfirmation {
  file: Spreadsheet;
  dateOrder: DateOrder | undefined;
  previewHash: string;
}

export function createTemplateRequest({ kind, path }: ImportTarget, format: SpreadsheetFormat) {
  const query = { format };
  return kind === 'payroll'
    ? createDocumentRequest(`${PAYROLL_PATH}/template`, { path, query }, 'Payroll template', format)
    : createDocumentRequest(`${HOURS_PATH}/template`, { path, query }, 'Hours template', format);
}

/** The chosen file. It may hold other people's pay, so its copy lasts only while it is in use. */
export function useSpreadsheet() {
  const [file, setFile] = useState<Spreadsheet>();
  useEffect(() => file && (() => void getServices().fileStore.deleteCachedCopy(file)), [file]);

  async function chooseFile() {
    const pickedFile = await pickSpreadsheet();
    if (pickedFile) {
      setFile(pickedFile);
    }
  }

  return { file, chooseFile, clearFile: () => setFile(undefined) };
}

export function useImportPreview(
  { kind, path }: ImportTarget,
  file: Spreadsheet,
  dateOrder: DateOrder | undefined,
) {
  const query = { dateOrder };
  return useQuery({
    queryKey: [PREVIEW_QUERY_KEY, file.id, dateOrder],
    queryFn: () =>
      kind === 'payroll'
        ? uploadSpreadsheet(`${PAYROLL_PATH}/preview`, { path, query }, file)
        : uploadSpreadsheet(`${HOURS_PATH}/preview`, { path, query }, file),
    // Each fetch uploads the file. A refused confirmation invalidates it, like any mutation.
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: false,
    networkMode: 'always',
  });
}

export function useConfirmImport({ kind, path }: ImportTarget) {
  return useMutation({
    mutationFn: ({ file, ...query }: ImportConfirmation) =>
      kind === 'payroll'
        ? uploadSpreadsheet(PAYROLL_PATH, { path, query }, file)
        : uploadSpreadsheet(HOURS_PATH, { path, query }, file),
    onSuccess: () => queryClient.removeQueries({ queryKey: [PREVIEW_QUERY_KEY] }),
  });
}
