import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

type Props = {
  children: ReactNode;
};

/** Puts short fields side by side, and stacks them where the screen is too narrow. */
export function FieldRow({ children }: Props) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.field}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
  field: { flexGrow: 1, flexBasis: 150 },
});
