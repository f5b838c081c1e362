import type { DateOrder } from '@consorta/domain/importRules';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate } from '../../lib/calendar';

const DATE_PATTERN = 'd MMMM yyyy';

type Props = {
  question: Schema<'DateOrderQuestion'>;
  onSelect(dateOrder: DateOrder): void;
};

export function DateOrderChoice({ question, onSelect }: Props) {
  return (
    <Section title={`Which date is ${question.text}?`}>
      <AppText variant="secondary" tone="secondary">
        The dates in this file can be read in two ways. Your answer applies to all of them.
      </AppText>
      <ListCard>
        <ListRow
          title={formatCalendarDate(question.dayFirstDate, DATE_PATTERN)}
          subtitle="Day first, as in Europe"
          leading={<IconTile icon="today" />}
          onPress={() => onSelect('dayFirst')}
        />
        <ListRow
          title={formatCalendarDate(question.monthFirstDate, DATE_PATTERN)}
          subtitle="Month first, as in the United States"
          leading={<IconTile icon="calendar" />}
          onPress={() => onSelect('monthFirst')}
        />
      </ListCard>
    </Section>
  );
}
