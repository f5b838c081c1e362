import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ZoomableImage } from '../../components/attachments/ZoomableImage';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { isPdf } from '../../lib/attachedFile';
import type { LocalFile } from '../../services/fileTypes';
import { getServices } from '../../services/registry';
import { showFailure } from '../../store/snackbarStore';
import { SPACING } from '../../theme/metrics';

type Props = {
  file: LocalFile;
  title: string;
  subtitle: string;
  uriQuery: UseQueryResult<string>;
};

/** A whole screen that shows a picture or a PDF, and shares it. */
export function FileViewer({ file, title, subtitle, uriQuery }: Props) {
  const { fileStore, PdfView } = getServices();
  const uri = uriQuery.data;
  const [isUnreadable, setIsUnreadable] = useState(false);
  const markUnreadable = () => setIsUnreadable(true);

  if (uri === undefined) {
    return (
      <Screen header={<ScreenHeader title={title} subtitle={subtitle} />}>
        <QueryFallback queries={[uriQuery]} />
      </Screen>
    );
  }

  const shareFile = () => void fileStore.shareFile(uri, file).catch(showFailure);
  const header = (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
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

const styles = StyleSheet.create({
  content: { flex: 1, marginTop: SPACING.md },
});
