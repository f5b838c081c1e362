import { MAX_MESSAGE_ATTACHMENT_COUNT, MAX_MESSAGE_LENGTH } from '@consorta/domain/supportRules';
import { getNextSupportStatus } from '@consorta/domain/supportStatus';
import { validateText } from '@consorta/domain/textRules';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AttachmentSourceSheet } from '../../components/attachments/AttachmentSourceSheet';
import { ChipGroup } from '../../components/ChipGroup';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useReplyEditor } from '../../hooks/supportDrafts';
import type { Schema } from '../../lib/apiContract';
import { GRADIENTS } from '../../theme/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AttachmentRow } from '../attachments/AttachmentRow';

const MESSAGE_TYPE_OPTIONS = [
  { value: false, label: 'Reply', icon: 'arrow-undo' },
  { value: true, label: 'Ask for information', icon: 'help-circle' },
] as const;

type Props = {
  request: Schema<'SupportRequest'>;
  isAgentView: boolean;
};

export function ReplyBox({ request, isAgentView }: Props) {
  const borderColor = usePalette().border;
  const { draft, isEmpty, updateDraft, submitReply } = useReplyEditor(request);
  const { body, files } = draft;
  const [isChoosingFiles, setIsChoosingFiles] = useState(false);
  // An empty draft is not stored, so a choice that is made before typing is held here.
  const [chosenType, setChosenType] = useState<boolean>();

  const isClosed = request.status === 'closed';
  const canAsk = isAgentView && !!getNextSupportStatus(request.status, 'askForInformation');
  const isInformationRequest = canAsk && (chosenType ?? draft.isInformationRequest);
  const freeFileCount = MAX_MESSAGE_ATTACHMENT_COUNT - files.length;
  const textError = validateText(body.trim(), { maxLength: MAX_MESSAGE_LENGTH, isRequired: false });
  const canSend = !isClosed && !isEmpty && !textError;

  const submission = useAsyncAction(async () => {
    await submitReply(isInformationRequest);
    setChosenType(undefined);
  });
  const openPlaceholder = isInformationRequest ? 'Write a question' : 'Write a reply';
  const errorMessage = textError ?? submission.errorMessage;

  return (
    <View style={[styles.box, { borderColor }]}>
      {canAsk && (
        <ChipGroup
          label="Type of message"
          options={MESSAGE_TYPE_OPTIONS}
          selectedValue={isInformationRequest}
          onSelect={(value) => {
            setChosenType(value);
            updateDraft({ isInformationRequest: value });
          }}
        />
      )}
      {!isClosed && files.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.files}
        >
          {files.map((file) => (
            <AttachmentRow
              key={file.id}
              file={file}
              style={styles.file}
              onRemove={() => updateDraft({ files: files.filter(({ id }) => id !== file.id) })}
            />
          ))}
        </ScrollView>
      )}
      {!isClosed && errorMessage && (
        <AppText variant="caption" tone="danger" role="alert">
          {errorMessage}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.button}>
          <IconButton
            icon="attach"
            label="Add photos or files"
            isDisabled={isClosed || freeFileCount === 0}
            onPress={() => setIsChoosingFiles(true)}
          />
        </View>
        <View style={[styles.field, isClosed && styles.disabled]}>
          <TextField
            multiline
            scrollEnabled
            isLabelHidden
            label="Message"
            placeholder={isClosed ? 'Closed' : openPlaceholder}
            editable={!isClosed}
            value={isClosed ? '' : body}
            style={[styles.input, (isClosed || body === '') && styles.emptyInput]}
            onChangeText={(text) => updateDraft({ body: text, isInformationRequest })}
          />
        </View>
        <LinearGradient
          colors={GRADIENTS.primaryButton}
          style={[styles.button, !canSend && styles.disabled]}
        >
          <IconButton
            icon="send"
            label="Send"
            variant="headerPlain"
            isDisabled={!canSend}
            onPress={submission.run}
          />
        </LinearGradient>
      </View>
      {isChoosingFiles && (
        <AttachmentSourceSheet
          title="Add photos or files"
          maxCount={freeFileCount}
          onAttach={(added) => updateDraft({ files: [...files, ...added], isInformationRequest })}
          onClose={() => setIsChoosingFiles(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  files: { gap: SPACING.sm },
  file: { width: 240 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  button: { marginBottom: (CONTROL_HEIGHT - MIN_TOUCH_SIZE) / 2, borderRadius: RADII.input },
  field: { flex: 1 },
  input: { minHeight: CONTROL_HEIGHT - 2, maxHeight: 120, paddingTop: 15 },
  emptyInput: { height: CONTROL_HEIGHT - 2 },
  disabled: { opacity: 0.6 },
});
