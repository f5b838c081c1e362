import { useQuery } from '@tanstack/react-query';
import { requireDocumentUri } from '../lib/documentDownload';
import type { LocalFile } from '../services/fileTypes';

export function useDocumentUri(file: LocalFile) {
  return useQuery({
    queryKey: ['documents', file.id],
    queryFn: () => requireDocumentUri(file),
    networkMode: 'always',
  });
}
