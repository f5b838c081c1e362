import { formatQuantity } from '@consorta/domain/numberFormat';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import type { Schema } from '../../lib/apiContract';
import {
  describeChange,
  getItemKey,
  listPreviewTabs,
  TAB_APPEARANCES,
  type PreviewItem,
  type TabName,
} from './previewTabs';
import type { ImportDefinition } from './stepProps';

type Props = Pick<ImportDefinition, 'target' | 'texts'> & {
  preview: Schema<'ImportPreview'>;
  header: ReactNode;
};

export function PreviewList({ target, texts, preview, header }: Props) {
  const isNarrow = useIsNarrowWindow();
  const [selectedName, setSelectedName] = useState<TabName>();
  const tabs = listPreviewTabs(preview);
  const tab = tabs.find(({ name }) => name === selectedName) ?? tabs[0];
  const { icon, tone } = TAB_APPEARANCES[tab?.name ?? 'added'];
  const isOwn = target.kind === 'hours' && target.path.scope === 'own';

  function renderItem(item: PreviewItem) {
    const { title, subtitle, value, message } =
      'key' in item ? item : describeChange(item, texts, isOwn);
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        value={value}
        leading={!isNarrow && <IconTile icon={icon} tone={tone} />}
        detail={
          message !== undefined && (
            <AppText
              variant={value ? 'caption' : 'secondary'}
              tone={value ? 'warning' : 'secondary'}
            >
              {message}
            </AppText>
          )
        }
      />
    );
  }

  return (
    <ScreenList
      items={tab?.items ?? []}
      getKey={getItemKey}
      renderItem={renderItem}
      header={
        <>
          {header}
          <ChipGroup
            label="Show"
            options={tabs.map(({ name, count }) => ({
              value: name,
              label: `${TAB_APPEARANCES[name].label} (${formatQuantity(count)})`,
              icon: TAB_APPEARANCES[name].icon,
            }))}
            selectedValue={tab?.name}
            onSelect={setSelectedName}
          />
        </>
      }
      emptyState={
        <EmptyState
          icon="document"
          title="This file has no rows"
          message="Add your rows under the header, then choose the file again."
        />
      }
    />
  );
}
