import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';

type Props = {
  recordName: 'request' | 'reply';
  onConfirm(): Promise<void>;
  onClose(): void;
};

export function DiscardMessageSheet({ recordName, onConfirm, onClose }: Props) {
  return (
    <ConfirmationSheet
      title={`Discard this ${recordName}?`}
      message="It has not been sent. Its text and attachments are removed from this phone."
      confirmLabel="Discard"
      cancelLabel="Keep it"
      variant="danger"
      needsConnection={false}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
