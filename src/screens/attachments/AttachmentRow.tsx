import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { describeFile, type AttachedFile } from '../../lib/attachedFile';
import { useUploadState } from '../../store/uploadStore';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { useOpenAttachment } from './useOpenAttachment';

type Props = {
  file: AttachedFile;
  onRemove?(): void;
  style?: StyleProp<ViewStyle>;
};

/** A file's thumbnail, name, type and size. */
export function AttachmentRow({ file, onRemove, style }: Props) {
  const backgroundColor = usePalette().surfaceInput;
  const openViewer = useOpenAttachment(file);
  const upload = useUploadState(file.id);
  const caption =
    upload?.status === 'uploading'
      ? `Uploading, ${Math.round(upload.progress * 100)}%`
      : describeFile(file);

  return (
    <View style={[styles.row, { backgroundColor }, style]}>
      <AttachmentThumbnail file={file} />
      <Touchable label={`${file.fileName}, ${caption}`} onPress={openViewer} style={styles.link}>
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
            {file.fileName}
          </AppText>
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        </View>
        {!onRemove && <AppIcon name="open-outline" size={18} />}
      </Touchable>
      {onRemove && (
        <IconButton
          icon="close"
          label={`Remove ${file.fileName}`}
          variant="plain"
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.input,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  text: { flex: 1 },
});
