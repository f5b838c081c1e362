import { formatCount } from '@consorta/domain/numberFormat';
import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useRecordStore } from '../../offline/recordStore';
import { useConnectionStatus } from '../../store/connectionStore';
import { useSessionStore } from '../../store/sessionStore';
import type { StatusTone } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MESSAGES = {
  offline: 'Offline – changes will sync',
  unreachable: 'The server cannot be reached',
};

type BannerProps = {
  icon: IconName;
  tone: StatusTone;
  message: string;
  onPress?(): void;
};

function Banner({ icon, tone, message, onPress }: BannerProps) {
  const backgroundColor = usePalette().status[tone].fill;
  const content = (
    <View aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <AppIcon name={icon} size={18} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.text}>
        {message}
      </AppText>
      {onPress && <AppIcon name="chevron-forward" size={16} tone={tone} />}
    </View>
  );
  return onPress ? (
    <Touchable label={message} hitSlop={SPACING.xs} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

/** Undefined where the queue's screen cannot be opened: on itself, and before onboarding ends. */
function useOpenOfflineQueue(): (() => void) | undefined {
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const user = useSessionStore((state) => state.session?.user);
  const hasRecords = useRecordStore((state) => state.records.length > 0);
  const hasQueueScreen = Boolean(user?.orgId ?? user?.isSupportAgent);
  return hasQueueScreen && hasRecords && routeName !== 'OfflineQueue'
    ? () => navigation.navigate('OfflineQueue')
    : undefined;
}

export function ConnectionBanner() {
  const status = useConnectionStatus();
  const openOfflineQueue = useOpenOfflineQueue();
  const refusedCount = useRecordStore(
    ({ records }) => records.filter((record) => record.refusal).length,
  );

  return (
    <>
      {status !== 'online' && (
        <Banner
          icon="cloud-offline"
          tone="queued"
          message={MESSAGES[status]}
          onPress={openOfflineQueue}
        />
      )}
      {refusedCount > 0 && openOfflineQueue && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message={`${formatCount(refusedCount, 'item')} could not be sent`}
          onPress={openOfflineQueue}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.input,
  },
  text: { flexShrink: 1 },
});
