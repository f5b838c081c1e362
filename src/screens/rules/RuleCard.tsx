import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SPACING } from '../../theme/metrics';
import { RULES, type RuleKey } from './rules';

type Props = {
  ruleKey: RuleKey;
};

export function RuleCard({ ruleKey }: Props) {
  const { title, icon, articles, text } = RULES[ruleKey];
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <View style={styles.titles}>
          <AppText variant="strong" role="heading">
            {title}
          </AppText>
          {articles ? (
            <AppText variant="caption" tone="muted">
              {articles}
            </AppText>
          ) : null}
        </View>
      </View>
      <AppText variant="secondary" tone="secondary">
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
