import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppButton } from '../../components/AppButton';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { SectionFallback } from '../../components/states/QueryFallback';

const PREVIEW_ROW_COUNT = 3;

type Props<Item> = {
  title: string;
  query: UseQueryResult<Item[]>;
  /** Replaces the count beside the title. */
  summary?: string;
  /** Every row, with its key, in the order of interest. The first few are shown. */
  renderRows(items: Item[]): ReactElement[];
  emptyRow?: ReactElement;
  onOpenList(): void;
};

/** A section of Project home that shows the start of a list, and leads to the whole of it. */
export function PreviewSection<Item>(props: Props<Item>) {
  const { title, query, summary, renderRows, emptyRow, onOpenList } = props;
  const items = query.data;
  if (!items?.length) {
    return (
      <Section title={title}>
        {items ? <ListCard>{emptyRow}</ListCard> : <SectionFallback queries={[query]} />}
      </Section>
    );
  }
  return (
    <Section title={title} summary={summary ?? `${items.length} in total`}>
      <ListCard>
        {renderRows(items).slice(0, PREVIEW_ROW_COUNT)}
        <AppButton label={`All ${title.toLowerCase()}`} variant="text" onPress={onOpenList} />
      </ListCard>
    </Section>
  );
}
