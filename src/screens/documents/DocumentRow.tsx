import { formatFileSize } from '@consorta/domain/attachmentRules';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { UsageMeter } from '../../components/UsageMeter';
import { isPdf } from '../../lib/attachedFile';
import type { DocumentRequest, DownloadedDocument } from '../../lib/documentDownload';
import { getServices } from '../../services/registry';
import { useConnectionStatus } from '../../store/connectionStore';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { useDocumentDownload, type DownloadProgress } from './useDocumentDownload';

function describeProgress({ receivedBytes, totalBytes }: DownloadProgress): string {
  if (receivedBytes === 0) {
    return 'Preparing…';
  }
  const totalText = totalBytes === undefined ? '' : ` of ${formatFileSize(totalBytes)}`;
  return `Downloading ${formatFileSize(receivedBytes)}${totalText}`;
}

type ProgressProps = { title: string; progress: DownloadProgress; onCancel(): void };

function ProgressRow({ title, progress, onCancel }: ProgressProps) {
  const { accent } = usePalette();
  const { receivedBytes, totalBytes } = progress;
  return (
    <ListRow
      title={title}
      subtitle={describeProgress(progress)}
      leading={<ActivityIndicator color={accent} aria-hidden style={styles.spinner} />}
      detail={
        totalBytes !== undefined && (
          <View style={styles.meter}>
            <UsageMeter ratio={receivedBytes / totalBytes} />
          </View>
        )
      }
      trailing={
        <IconButton icon="close" label={`Cancel ${title}`} variant="plain" onPress={onCancel} />
      }
    />
  );
}

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  request: DocumentRequest;
};

/** Downloads a document when pressed. A PDF opens in the viewer, any other file in the share sheet. */
export function DocumentRow({ icon, title, subtitle, request }: Props) {
  const navigation = useNavigation();
  const isOnline = useConnectionStatus() === 'online';
  const openDocument = (document: DownloadedDocument) =>
    isPdf(document)
      ? navigation.navigate('DocumentViewer', { fileId: document.id })
      : getServices().fileStore.shareFile(document.uri, document);
  const download = useDocumentDownload(request, openDocument);
  const { progress, errorMessage } = download;

  if (progress) {
    return <ProgressRow title={title} progress={progress} onCancel={download.cancelDownload} />;
  }
  if (!isOnline) {
    const leading = <IconTile icon={icon} tone="neutral" />;
    return (
      <ListRow title={title} titleTone="muted" subtitle="Needs a connection" leading={leading} />
    );
  }
  if (errorMessage) {
    return (
      <ListRow
        title={title}
        leading={<IconTile icon="alert-circle" tone="danger" />}
        detail={
          <AppText variant="caption" tone="danger" role="alert">
            {errorMessage}
          </AppText>
        }
        trailing={
          <IconButton icon="refresh" label={`Retry ${title}`} onPress={download.startDownload} />
        }
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      onPress={download.startDownload}
    />
  );
}

const styles = StyleSheet.create({
  // As wide as the icon tile that it replaces.
  spinner: { width: 36 },
  meter: { alignSelf: 'stretch', marginTop: SPACING.xs },
});
