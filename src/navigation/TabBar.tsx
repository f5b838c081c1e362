import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '../components/AppIcon';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useAwaitingReplyCount } from '../hooks/support';
import { CONTROL_HEIGHT, RADII, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/theme';

const TAB_ICONS: Record<string, IconName> = {
  Projects: 'briefcase',
  Queue: 'file-tray-full',
  Support: 'chatbubbles',
  Settings: 'settings',
};

function TabBadge({ count }: { count: number }) {
  const { tabBar, status } = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: status.warning.text, borderColor: tabBar }]}>
      <AppText variant="caption" align="center" allowFontScaling={false} style={{ color: tabBar }}>
        {count}
      </AppText>
    </View>
  );
}

/** Unlike the default tab bar, this one grows with the user's text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { tabBar, border } = usePalette();
  const awaitingReplyCount = useAwaitingReplyCount();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: tabBar, borderColor: border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'muted';
        const hasBadge = name === 'Support' && awaitingReplyCount > 0;
        return (
          <Touchable
            key={key}
            label={hasBadge ? `${name}, ${awaitingReplyCount} awaiting your reply` : name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <AppIcon name={TAB_ICONS[name] ?? 'ellipse'} size={24} tone={tone} />
            <AppText variant="caption" tone={tone} numberOfLines={1}>
              {name}
            </AppText>
            {hasBadge && <TabBadge count={awaitingReplyCount} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    minWidth: 20,
    marginLeft: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
});
