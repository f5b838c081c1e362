import {
  CLOSING_DELAY_DAYS,
  getNextSupportStatus,
  isAnswered,
} from '@consorta/domain/supportStatus';
import { useNavigation } from '@react-navigation/native';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useDeleteSupportRequest, useFinishSupportRequest } from '../../hooks/support';
import { useQueuedReplies } from '../../hooks/supportDrafts';
import type { Schema } from '../../lib/apiContract';
import { discardRecord } from '../../offline/recordActions';
import { showSuccess } from '../../store/snackbarStore';

export const REQUEST_ACTIONS = {
  resolve: {
    label: 'Resolve request',
    icon: 'checkmark-circle',
    variant: 'approve',
    question: 'Resolve this request?',
    consequence: `The user gets an email. It closes in ${CLOSING_DELAY_DAYS} days unless they reply.`,
    successMessage: 'Request resolved',
  },
  close: {
    label: 'Close request',
    icon: 'lock-closed',
    variant: 'danger',
    question: 'Close this request?',
    consequence: 'Nobody can reply afterwards, and it cannot be reopened.',
    successMessage: 'Request closed',
  },
  delete: {
    label: 'Delete request',
    icon: 'trash',
    variant: 'danger',
    question: 'Delete this request?',
    consequence: 'Support will no longer see it or its attachments. This cannot be undone.',
    successMessage: 'Request deleted',
  },
} as const;

export type RequestAction = keyof typeof REQUEST_ACTIONS;

export function listRequestActions(
  { status, messages }: Schema<'SupportRequest'>,
  isAgentView: boolean,
): RequestAction[] {
  if (isAgentView) {
    return (['resolve', 'close'] as const).filter((action) => getNextSupportStatus(status, action));
  }
  return isAnswered(messages) ? [] : ['delete'];
}

type Props = {
  requestId: string;
  action: RequestAction;
  onClose(): void;
};

export function RequestActionSheet({ requestId, action, onClose }: Props) {
  const navigation = useNavigation();
  const finishRequest = useFinishSupportRequest(requestId);
  const deleteRequest = useDeleteSupportRequest(requestId);
  const replies = useQueuedReplies().filter((reply) => reply.draft.requestId === requestId);
  const { label, variant, question, consequence, successMessage } = REQUEST_ACTIONS[action];

  async function applyAction() {
    if (action === 'delete') {
      await deleteRequest.mutateAsync();
      navigation.goBack();
      await Promise.all(replies.map((reply) => discardRecord(reply.key)));
    } else {
      await finishRequest.mutateAsync(action);
    }
    showSuccess(successMessage);
  }

  return (
    <ConfirmationSheet
      title={question}
      message={consequence}
      confirmLabel={label}
      variant={variant}
      onConfirm={applyAction}
      onClose={onClose}
    />
  );
}
