import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ZoomableImage } from '../../components/attachments/ZoomableImage';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useAttachmentUri } from '../../hooks/attachments';
import { attachedFileSchema, describeFile, isPdf, type AttachedFile } from '../../lib/attachedFile';
import { getServices } from '../../services/registry';
import { showFailure } from '../../store/snackbarStore';
import { SPACING } from '../../theme/metrics';

function FileViewer({ file }: { file: AttachedFile }) {
  const { fileStore, PdfView } = getServices();
  const uriQuery = useAttachmentUri(file);
  const uri = uriQuery.data;
  const [isUnreadable, setIsUnreadable] = useState(false);
  const markUnreadable = () => setIsUnreadable(true);

  if (uri === undefined) {
    return (
      <Screen header={<ScreenHeader title={file.fileName} subtitle={describeFile(file)} />}>
        <QueryFallback queries={[uriQuery]} />
      </Screen>
    );
  }

  const shareFile = () => void fileStore.shareFile(uri, file).catch(showFailure);
  const header = (
    <ScreenHeader
      title={file.fileName}
      subtitle={describeFile(file)}
      trailing={<IconButton icon="share" label="Share" variant="header" onPress={shareFile} />}
    />
  );
  return (
    <Screen header={header}>
      <View style={styles.content}>
        {isUnreadable ? (
          <EmptyState
            icon="document"
            title="This file cannot be shown here"
            message="It may be damaged or protected by a password. Another app may be able to open it."
            action={{ label: 'Open in another app', icon: 'share', onPress: shareFile }}
          />
        ) : isPdf(file) ? (
          <PdfView uri={uri} onError={markUnreadable} />
        ) : (
          <ZoomableImage uri={uri} label={file.fileName} onError={markUnreadable} />
        )}
      </View>
    </Screen>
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
      <Screen header={<ScreenHeader title="File" />}>
        <EmptyState
          icon="link"
          title="This link is not valid"
          message="Open the file from the record that it belongs to."
        />
      </Screen>
    );
  }
  return <FileViewer file={file} />;
}

const styles = StyleSheet.create({
  content: { flex: 1, marginTop: SPACING.md },
});
