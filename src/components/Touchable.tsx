import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'children' | 'aria-label'> & {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({ label, role = 'button', style, children, ...pressableProps }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
