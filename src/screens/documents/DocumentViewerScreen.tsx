import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { useDocumentUri } from '../../hooks/documents';
import { findLatestFile } from '../../lib/documentDownload';
import type { LocalFile } from '../../services/fileTypes';
import { FileViewer } from '../attachments/FileViewer';

const TITLE = 'Document';

function DocumentViewer({ file }: { file: LocalFile }) {
  return (
    <FileViewer
      file={file}
      title={TITLE}
      subtitle={file.fileName}
      uriQuery={useDocumentUri(file)}
    />
  );
}

type Props = StaticScreenProps<{ fileId: string }>;

export function DocumentViewerScreen({ route: { params } }: Props) {
  const file = findLatestFile(params.fileId);
  if (!file) {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <EmptyState
          icon="document"
          title="This copy is no longer available"
          message="Open the document again to get its current figures."
        />
      </Screen>
    );
  }
  return <DocumentViewer file={file} />;
}
