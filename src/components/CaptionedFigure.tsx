import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

type Props = {
  value: string;
  caption?: string;
};

/** A row's right-aligned figure with a second line: "€265.74" above "CZK 6,450.00". */
export function CaptionedFigure({ value, caption }: Props) {
  return (
    <View style={styles.figure}>
      <AppText variant="label" align="right" isFigure>
        {value}
      </AppText>
      {caption ? (
        <AppText variant="caption" tone="muted" align="right" isFigure>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '65%', gap: 2 },
});
