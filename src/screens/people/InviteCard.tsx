import { formatInviteCode } from '@consorta/domain/inviteCode';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import type { Schema } from '../../lib/apiContract';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { describeExpiry, getInviteTarget } from './inviteText';

type Props = {
  invite: Schema<'Invite'>;
  onCopy(): void;
  onShare(): void;
  onRevoke(): void;
};

export function InviteCard({ invite, onCopy, onShare, onRevoke }: Props) {
  const backgroundColor = usePalette().surfaceSelected;
  const spelledCode = invite.code.split('').join(' ');

  return (
    <Card style={styles.card}>
      <AppText variant="label" tone="secondary" align="center" numberOfLines={3}>
        To join {getInviteTarget(invite)}
      </AppText>
      <View style={[styles.codePanel, { backgroundColor }]}>
        <AppText
          variant="display"
          align="center"
          aria-label={`Invite code ${spelledCode}`}
          selectable
          style={styles.code}
        >
          {formatInviteCode(invite.code)}
        </AppText>
      </View>
      <View style={styles.expiry}>
        <StatusBadge status={{ label: describeExpiry(invite), icon: 'time', tone: 'info' }} />
      </View>
      <View style={styles.buttons}>
        <AppButton
          label="Copy"
          icon="copy"
          variant="outline"
          onPress={onCopy}
          style={styles.button}
        />
        <AppButton label="Share" icon="share-social" onPress={onShare} style={styles.button} />
      </View>
      <AppButton label="Revoke code" variant="dangerText" onPress={onRevoke} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  codePanel: {
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  code: { letterSpacing: 4 },
  expiry: { alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.xs },
  button: { flex: 1 },
});
