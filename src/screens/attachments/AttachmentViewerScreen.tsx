import type { StaticScreenProps } from '@react-navigation/native';
import { EmptyStateScreen } from '../../components/states/EmptyStateScreen';
import { useAttachmentUri } from '../../hooks/attachments';
import { attachedFileSchema, describeFile, type AttachedFile } from '../../lib/attachedFile';
import { FileViewer } from './FileViewer';

function AttachmentViewer({ file }: { file: AttachedFile }) {
  return (
    <FileViewer
      file={file}
      title={file.fileName}
      subtitle={describeFile(file)}
      uriQuery={useAttachmentUri(file)}
    />
  );
}

type Props = StaticScreenProps<Record<keyof AttachedFile, string>>;

export function AttachmentViewerScreen({ route: { params } }: Props) {
  const { data: file } = attachedFileSchema.safeParse({
    ...params,
    sizeBytes: Number(params.sizeBytes),
  });
  if (!file) {
    return (
      <EmptyStateScreen
        screenTitle="File"
        icon="link"
        title="This link is not valid"
        message="Open the file from the record that it belongs to."
      />
    );
  }
  return <AttachmentViewer file={file} />;
}
