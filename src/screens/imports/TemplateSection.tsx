import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { createTemplateRequest } from '../../hooks/imports';
import { DocumentRow } from '../documents/DocumentRow';
import type { ImportDefinition } from './stepProps';

export function TemplateSection({ target, texts }: Pick<ImportDefinition, 'target' | 'texts'>) {
  return (
    <Section title="Templates">
      <ListCard>
        <DocumentRow
          icon="grid"
          title="Excel template"
          subtitle={texts.templateContent}
          request={createTemplateRequest(target, 'xlsx')}
        />
        <DocumentRow
          icon="document-text"
          title="CSV template"
          subtitle="The same, as plain text"
          request={createTemplateRequest(target, 'csv')}
        />
      </ListCard>
    </Section>
  );
}
