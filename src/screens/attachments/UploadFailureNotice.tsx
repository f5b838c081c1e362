import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Notice } from '../../components/Notice';
import type { AttachedFile } from '../../lib/attachedFile';
import { useUploadState } from '../../store/uploadStore';

type Props = {
  file: AttachedFile;
  title?: string;
  onRetry(): void;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing unless the file's last upload failed. */
export function UploadFailureNotice({ file, title = 'Upload failed', onRetry, style }: Props) {
  if (useUploadState(file.id)?.status !== 'failed') {
    return null;
  }
  return (
    <View style={style}>
      <Notice tone="danger" title={title} action={{ label: 'Retry', onPress: onRetry }} />
    </View>
  );
}
