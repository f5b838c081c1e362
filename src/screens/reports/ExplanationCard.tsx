import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

type Props = {
  explanation: string;
  article: string;
};

export function ExplanationCard({ explanation, article }: Props) {
  return (
    <Card>
      <AppText variant="strong" role="heading">
        How this is calculated
      </AppText>
      <AppText variant="secondary" tone="secondary">
        {explanation}
      </AppText>
      <AppText variant="caption" tone="muted">
        Grant agreement, Article {article}
      </AppText>
    </Card>
  );
}
