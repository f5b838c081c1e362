import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@consorta/domain/importRules';
import { formatQuantity } from '@consorta/domain/numberFormat';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import type { StepProps } from './stepProps';
import { TemplateSection } from './TemplateSection';

const LIMITS_TEXT = `CSV or XLSX, up to ${MAX_IMPORT_MEGABYTES} MB and ${formatQuantity(MAX_IMPORT_ROW_COUNT)} rows`;

export function ChooseFileStep({ target, texts, subtitle, fileChoice }: StepProps) {
  const footer = (
    <ScreenFooter
      hint={{ icon: 'information-circle', text: LIMITS_TEXT }}
      errorMessage={fileChoice.errorMessage}
    >
      <AppButton
        label="Choose file"
        icon="folder-open"
        needsConnection
        isLoading={fileChoice.isRunning}
        onPress={fileChoice.run}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader title={texts.title} subtitle={subtitle} />} footer={footer}>
      <ScreenScrollView>
        <AppText tone="secondary">
          {texts.introduction} You see a preview before anything is saved.
        </AppText>
        <Section title="Columns" summary="In any order">
          <ListCard>
            {texts.columns.map(({ icon, title, examples }) => (
              <ListRow
                key={title}
                title={title}
                subtitle={examples}
                leading={<IconTile icon={icon} />}
              />
            ))}
          </ListCard>
        </Section>
        <TemplateSection target={target} texts={texts} />
      </ScreenScrollView>
    </Screen>
  );
}
