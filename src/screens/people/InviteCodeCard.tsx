import {
  INVITE_CODE_LENGTH,
  normaliseInviteCode,
  validateInviteCode,
} from '@consorta/domain/inviteCode';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { AppButton } from '../../components/AppButton';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { Notice } from '../../components/Notice';
import { PromptCard } from '../../components/PromptCard';
import { usePreviewInvite } from '../../hooks/invites';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { applyRule } from '../../lib/formSchemas';
import { SPACING } from '../../theme/metrics';
import { JoinSheet } from './JoinSheet';

type Invite = Schema<'Invite'>;

const inviteCodeSchema = z.object({
  code: z.string().overwrite(normaliseInviteCode).check(applyRule(validateInviteCode)),
});

type Props = {
  initialCode?: string;
  onJoined?(invite: Invite): void;
};

/** Takes either kind of code, and shows what it joins before the user accepts it. */
export function InviteCodeCard({ initialCode = '', onJoined }: Props) {
  const navigation = useNavigation();
  const { orgId } = useCurrentUser();
  const invitePreview = usePreviewInvite();
  const [invite, setInvite] = useState<Invite>();
  const form = useAppForm({
    schema: inviteCodeSchema,
    defaultValues: { code: initialCode },
    onSubmit: invitePreview.mutateAsync,
    onSuccess(previewedInvite) {
      const { kind, code, projectAcronym } = previewedInvite;
      if (kind === 'partner' && orgId === null) {
        navigation.navigate('CreateOrganisation', { code, acronym: projectAcronym ?? '' });
      } else {
        setInvite(previewedInvite);
      }
    },
  });

  return (
    <>
      <PromptCard
        icon="key"
        title="Enter invite code"
        message={`Use the ${INVITE_CODE_LENGTH}-character code from your coordinator or administrator.`}
      >
        <FormTextField
          control={form.control}
          name="code"
          label="Invite code"
          isLabelHidden
          placeholder="ABCD 2345"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="join"
          onSubmitEditing={form.submit}
          style={styles.code}
          trailing={
            <AppButton
              label="Join"
              variant="outline"
              needsConnection
              isLoading={form.isSubmitting}
              onPress={form.submit}
              style={styles.button}
            />
          }
        />
        {form.errorMessage ? <Notice tone="danger" title={form.errorMessage} /> : null}
      </PromptCard>
      {invite && (
        <JoinSheet
          invite={invite}
          onJoined={() => onJoined?.(invite)}
          onClose={() => setInvite(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1 },
  button: { maxWidth: '40%', paddingHorizontal: SPACING.lg },
});
