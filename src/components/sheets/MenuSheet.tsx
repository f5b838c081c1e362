import type { IconName } from '../AppIcon';
import { ListCard } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { AppSheet } from './AppSheet';

export interface MenuItem {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress(): void;
}

type Props = {
  title: string;
  items: readonly MenuItem[];
  onClose(): void;
};

/** Closes itself before it calls the chosen item's `onPress`. */
export function MenuSheet({ title, items, onClose }: Props) {
  return (
    <AppSheet title={title} onClose={onClose}>
      <ListCard>
        {items.map((item) => {
          const tone = item.isDestructive ? 'danger' : undefined;
          return (
            <ListRow
              key={item.title}
              title={item.title}
              titleTone={tone}
              subtitle={item.subtitle}
              leading={<IconTile icon={item.icon} tone={tone} />}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          );
        })}
      </ListCard>
    </AppSheet>
  );
}
