import { MAX_ATTACHMENT_MEGABYTES } from '@consorta/domain/attachmentRules';
import { formatCount } from '@consorta/domain/numberFormat';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '../../lib/apiError';
import { importPickedFile, type AttachedFile } from '../../lib/attachedFile';
import type { FileSource, PickedFile } from '../../services/fileTypes';
import { getServices } from '../../services/registry';
import { clearRecoveredPhotos, useRecoveredPhotoStore } from '../../store/recoveredPhotoStore';
import { showFailure } from '../../store/snackbarStore';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppButton } from '../AppButton';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { AppSheet } from '../sheets/AppSheet';
import { Touchable } from '../Touchable';

const SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera', tone: 'success' },
  { source: 'photoLibrary', label: 'Photo library', icon: 'images', tone: 'info' },
  { source: 'documents', label: 'Files', icon: 'folder', tone: 'warning' },
] as const;

const FAILURE_MESSAGE = 'This could not be attached. Try again, or choose another way.';

type Problem = { deniedSource: FileSource } | { title: string; message?: string };

type Props = {
  title: string;
  /** How many more files the record takes. */
  maxCount: number;
  onAttach(files: AttachedFile[]): void;
  onClose(): void;
};

/** Imports every acceptable file, and describes the first problem. */
async function importFiles(pickedFiles: readonly PickedFile[], maxCount: number) {
  const files: AttachedFile[] = [];
  let problem: Problem | undefined;
  for (const pickedFile of pickedFiles) {
    const title = `${pickedFile.fileName} was not attached`;
    if (files.length === maxCount) {
      problem ??= { title, message: `There was room for ${formatCount(maxCount, 'more file')}.` };
      break;
    }
    try {
      files.push(await importPickedFile(pickedFile));
    } catch (error) {
      problem ??= { title, message: error instanceof ApiError ? error.message : FAILURE_MESSAGE };
    }
  }
  return { files, problem };
}

function PermissionNotice({ deniedSource }: { deniedSource: FileSource }) {
  const subject = deniedSource === 'camera' ? 'the camera' : 'your photos';
  return (
    <>
      <Notice
        tone="warning"
        title={`Consorta has no access to ${subject}`}
        message="You can allow it in your phone's settings. Choosing from Files works without it."
      />
      <AppButton
        label="Open settings"
        icon="settings"
        variant="outline"
        onPress={() => void getServices().filePicker.openSystemSettings().catch(showFailure)}
      />
    </>
  );
}

/** Closes once everything that the user chose is attached, and otherwise says what went wrong. */
export function AttachmentSourceSheet({ title, maxCount, onAttach, onClose }: Props) {
  const palette = usePalette();
  const [problem, setProblem] = useState<Problem>();
  const [isPicking, setIsPicking] = useState(false);
  const recoveredPhotos = useRecoveredPhotoStore((state) => state.photos);

  async function attachFiles(pickedFiles: readonly PickedFile[]) {
    const { files, problem: importProblem } = await importFiles(pickedFiles, maxCount);
    setProblem(importProblem);
    if (files.length > 0) {
      onAttach(files);
    }
    if (files.length > 0 && !importProblem) {
      onClose();
    }
  }

  async function pickFiles(source: FileSource) {
    const pickedFiles = await getServices().filePicker.pickFiles(source, maxCount);
    if (pickedFiles === 'permissionDenied') {
      setProblem({ deniedSource: source });
    } else {
      await attachFiles(pickedFiles);
    }
  }

  function attachRecoveredPhotos() {
    clearRecoveredPhotos();
    void attachFiles(recoveredPhotos);
  }

  function selectSource(source: FileSource) {
    setIsPicking(true);
    void pickFiles(source)
      .catch(() => setProblem({ title: FAILURE_MESSAGE }))
      .finally(() => setIsPicking(false));
  }

  const isDisabled = isPicking || maxCount === 0;
  return (
    <AppSheet title={title} onClose={onClose}>
      {recoveredPhotos.length > 0 && !isDisabled && (
        <Notice
          tone="info"
          icon="image"
          title={`${formatCount(recoveredPhotos.length, 'photo')} from before the app closed`}
          action={{ label: 'Attach', onPress: attachRecoveredPhotos }}
        />
      )}
      <View style={[styles.sources, isDisabled && styles.disabled]}>
        {SOURCES.map(({ source, label, icon, tone }) => (
          <Touchable
            key={source}
            label={label}
            disabled={isDisabled}
            onPress={() => selectSource(source)}
            style={styles.source}
          >
            <View style={[styles.circle, { backgroundColor: palette.status[tone].fill }]}>
              <AppIcon name={icon} size={28} tone={tone} />
            </View>
            <AppText variant="label" align="center">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      <AppText variant="caption" tone="muted" align="center">
        JPEG, PNG, HEIC or PDF, up to {MAX_ATTACHMENT_MEGABYTES} MB
      </AppText>
      {problem && 'deniedSource' in problem && <PermissionNotice {...problem} />}
      {problem && 'title' in problem && <Notice tone="danger" {...problem} />}
    </AppSheet>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row' },
  disabled: { opacity: 0.6 },
  source: { flex: 1, alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  circle: {
    width: 64,
    height: 64,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
