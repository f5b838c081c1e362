import { Fragment, useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { AttachmentSourceSheet } from '../../components/attachments/AttachmentSourceSheet';
import { FieldFrame } from '../../components/forms/FieldFrame';
import type { AttachedFile } from '../../lib/attachedFile';
import { AttachmentRow } from './AttachmentRow';
import { UploadFailureNotice } from './UploadFailureNotice';

type Props = {
  label: string;
  hint?: string;
  /** Names the button and the sheet: "Add receipt". */
  addLabel: string;
  files: readonly AttachedFile[];
  maxCount: number;
  onChange(files: AttachedFile[]): void;
  /** For a form that uploads when it is submitted. */
  onRetry?(): void;
};

/** A form's files. They are only in the phone's cache until the form queues or uploads them. */
export function AttachmentField(props: Props) {
  const { label, hint, addLabel, files, maxCount, onChange, onRetry } = props;
  const [isChoosing, setIsChoosing] = useState(false);
  const counter = maxCount > 1 ? `${files.length} / ${maxCount}` : undefined;

  return (
    <FieldFrame label={label} hint={hint} counter={counter}>
      {files.map((file) => (
        <Fragment key={file.id}>
          <AttachmentRow
            file={file}
            onRemove={() => onChange(files.filter(({ id }) => id !== file.id))}
          />
          {onRetry && <UploadFailureNotice file={file} onRetry={onRetry} />}
        </Fragment>
      ))}
      {files.length < maxCount && (
        <AppButton
          label={addLabel}
          icon="attach"
          variant="outline"
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <AttachmentSourceSheet
          title={addLabel}
          maxCount={maxCount - files.length}
          onAttach={(addedFiles) => onChange([...files, ...addedFiles])}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}
