import type { SupportStatus } from '@consorta/domain/supportStatus';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { STATUSES } from '../../components/statuses';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate } from '../../lib/calendar';
import { SPACING } from '../../theme/metrics';
import { formatElapsedTime, getAgentStatus } from './supportLabels';

type SupportRequest = Schema<'SupportRequest'>;

function describeStatus({ status, closesAt, waitingSince }: SupportRequest, isAgentView: boolean) {
  const closingDay = closesAt ? `on ${formatCalendarDate(closesAt, 'd\u00a0MMM')}` : 'soon';
  const elapsedTime = formatElapsedTime(waitingSince);
  const userMessages: Record<SupportStatus, string> = {
    open: 'We will email you when we answer.',
    inProgress: 'Support is working on it.',
    awaitingUser: 'Support needs more information.',
    resolved: `Reply to reopen it. Otherwise it closes ${closingDay}.`,
    closed: 'It takes no more replies. For more help, send a new request.',
  };
  const agentMessages: Record<SupportStatus, string> = {
    open: `Waiting for ${elapsedTime}.`,
    inProgress: `Waiting for ${elapsedTime}.`,
    awaitingUser: `Asked ${elapsedTime} ago.`,
    resolved: `It closes ${closingDay} unless the user replies.`,
    closed: 'It takes no more replies.',
  };
  return (isAgentView ? agentMessages : userMessages)[status];
}

type Props = {
  request: SupportRequest;
  isAgentView: boolean;
  /** Why the server no longer returns the request. It replaces the status. */
  errorMessage?: string;
  action?: { label: string; onPress(): void };
};

/** Gives its space to the thread while the keyboard is open. */
export function StatusBanner({ request, isAgentView, errorMessage, action }: Props) {
  const { label, icon, tone } = isAgentView
    ? getAgentStatus(request.status)
    : STATUSES[request.status];
  if (useIsKeyboardVisible()) {
    return null;
  }
  const message = describeStatus(request, isAgentView);
  return (
    <View style={styles.banner}>
      {errorMessage ? (
        <Notice tone="danger" title={errorMessage} />
      ) : (
        <Notice tone={tone} icon={icon} title={label} message={message} action={action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
