import {
  MAX_MESSAGE_ATTACHMENT_COUNT,
  MAX_MESSAGE_LENGTH,
  MAX_SUBJECT_LENGTH,
  SUPPORT_CATEGORIES,
  SUPPORT_CATEGORY_MESSAGE,
} from '@consorta/domain/supportRules';
import { validateText } from '@consorta/domain/textRules';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FIELD_ERRORS_HINT } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSupportRequests } from '../../hooks/support';
import { useRequestEditor } from '../../hooks/supportDrafts';
import type { RequestDraft } from '../../offline/kinds/supportKinds';
import { AttachmentField } from '../attachments/AttachmentField';
import { DiscardMessageSheet } from './DiscardMessageSheet';
import { CATEGORIES } from './supportLabels';

const CATEGORY_OPTIONS = SUPPORT_CATEGORIES.map((value) => ({ value, ...CATEGORIES[value] }));

function validateDraft({ subject, category, body }: RequestDraft, isRequired: boolean) {
  return {
    subject: validateText(subject.trim(), { maxLength: MAX_SUBJECT_LENGTH, isRequired }),
    category: isRequired && !category ? SUPPORT_CATEGORY_MESSAGE : undefined,
    body: validateText(body.trim(), { maxLength: MAX_MESSAGE_LENGTH, isRequired }),
  };
}

type Props = StaticScreenProps<{ requestId?: string } | undefined>;

/** The fields edit the stored draft directly, so leaving the screen loses nothing. */
export function NewRequestScreen({ route }: Props) {
  const navigation = useNavigation();
  const editor = useRequestEditor(route.params?.requestId);
  const { draft, queuedRequest, updateDraft } = editor;
  const [stage, setStage] = useState<'writing' | 'correcting' | 'submitted'>('writing');
  const [isDiscarding, setIsDiscarding] = useState(false);
  const errors = validateDraft(draft, stage === 'correcting');

  const submission = useAsyncAction(async () => {
    if (Object.values(validateDraft(draft, true)).some(Boolean)) {
      setStage('correcting');
      return;
    }
    await editor.submitDraft();
    setStage('submitted');
  });

  // A waiting request that was opened for editing can go out when the connection returns.
  const isOnServer = useSupportRequests().data?.some(({ id }) => id === draft.id) ?? false;
  const isFinal = stage === 'submitted' || isOnServer || queuedRequest?.canEdit === false;
  useEffect(() => {
    if (isFinal) {
      navigation.dispatch(StackActions.replace('SupportRequest', { requestId: draft.id }));
    }
  }, [isFinal, navigation, draft.id]);

  const header = (
    <ScreenHeader
      title="New request"
      subtitle={queuedRequest ? 'Saved on this phone' : 'To Consorta support'}
      trailing={
        queuedRequest && (
          <IconButton
            icon="trash"
            label="Discard draft"
            variant="header"
            onPress={() => setIsDiscarding(true)}
          />
        )
      }
    />
  );
  const hasErrors = stage === 'correcting' && Object.values(errors).some(Boolean);
  const footer = (
    <ScreenFooter
      errorMessage={submission.errorMessage ?? queuedRequest?.refusal?.message}
      hint={hasErrors ? FIELD_ERRORS_HINT : undefined}
    >
      <AppButton
        label="Send request"
        icon="paper-plane"
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenScrollView isForm>
        <TextField
          label="Subject"
          placeholder="In a few words"
          characterLimit={MAX_SUBJECT_LENGTH}
          value={draft.subject}
          errorMessage={errors.subject}
          onChangeText={(subject) => updateDraft({ subject })}
        />
        <FieldFrame label="Category" errorMessage={errors.category}>
          <ChipGroup
            label="Category"
            options={CATEGORY_OPTIONS}
            selectedValue={draft.category}
            onSelect={(category) => updateDraft({ category })}
          />
        </FieldFrame>
        <TextField
          multiline
          label="Description"
          placeholder="What did you do, and what happened?"
          hint="Support cannot see your projects, so include the details."
          characterLimit={MAX_MESSAGE_LENGTH}
          value={draft.body}
          errorMessage={errors.body}
          onChangeText={(body) => updateDraft({ body })}
        />
        <AttachmentField
          label="Attachments"
          addLabel="Add photos or files"
          files={draft.files}
          maxCount={MAX_MESSAGE_ATTACHMENT_COUNT}
          onChange={(files) => updateDraft({ files })}
        />
        <AppText variant="caption" tone="muted">
          Sent with your request: app version {draft.appVersion}, {draft.platform}
        </AppText>
      </ScreenScrollView>
      {isDiscarding && (
        <DiscardMessageSheet
          recordName="request"
          onConfirm={() => editor.discardDraft().then(() => navigation.goBack())}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}
