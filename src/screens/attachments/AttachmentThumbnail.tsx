import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { Touchable } from '../../components/Touchable';
import { UsageMeter } from '../../components/UsageMeter';
import { useAttachmentUri } from '../../hooks/attachments';
import { isPdf, type AttachedFile } from '../../lib/attachedFile';
import { useUploadState } from '../../store/uploadStore';
import { OVERLAYS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { useOpenAttachment } from './useOpenAttachment';

type Props = {
  file: AttachedFile;
  /** Defaults to "Open receipt.jpg". */
  label?: string;
  /** Another size than the default square, such as the width of a message. */
  style?: StyleProp<ViewStyle>;
};

/** Opens the viewer. It shows the upload's progress, and a red border after a failure. */
export function AttachmentThumbnail({ file, label = `Open ${file.fileName}`, style }: Props) {
  const palette = usePalette();
  const openViewer = useOpenAttachment(file);
  const { data: uri } = useAttachmentUri(file, !isPdf(file));
  const upload = useUploadState(file.id);

  return (
    <Touchable
      label={label}
      onPress={openViewer}
      style={[styles.thumbnail, { backgroundColor: palette.surfaceSelected }, style]}
    >
      <AppIcon name={isPdf(file) ? 'document-text' : 'image'} size={22} />
      {uri !== undefined && !isPdf(file) && (
        // The library's disk cache would keep the picture after sign-out.
        <Image
          source={uri}
          accessibilityLabel={file.fileName}
          recyclingKey={file.id}
          cachePolicy="memory"
          style={styles.layer}
        />
      )}
      {upload?.status === 'uploading' && (
        <View
          role="progressbar"
          aria-label="Uploading"
          aria-valuenow={Math.round(upload.progress * 100)}
          style={[styles.layer, styles.progress]}
        >
          <UsageMeter ratio={upload.progress} trackColor={OVERLAYS.headerTrack} />
        </View>
      )}
      {upload?.status === 'failed' && (
        <View style={[styles.layer, styles.failure, { borderColor: palette.status.danger.text }]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.cell,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  progress: { justifyContent: 'center', padding: SPACING.xs, backgroundColor: OVERLAYS.backdrop },
  failure: { borderWidth: 2, borderRadius: RADII.cell },
});
