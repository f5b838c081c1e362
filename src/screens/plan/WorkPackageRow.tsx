import { formatMonthNumbers } from '@consorta/domain/planRules';
import type { ReactNode } from 'react';
import { ColorDot } from '../../components/ColorDot';
import { ListRow } from '../../components/ListRow';
import type { Schema } from '../../lib/apiContract';
import { preventLineBreaks } from '../../lib/lineBreaks';

type Props = {
  workPackage: Schema<'WorkPackage'>;
  detail?: ReactNode;
  onPress?(): void;
};

export function WorkPackageRow({ workPackage, detail, onPress }: Props) {
  return (
    <ListRow
      title={`WP${workPackage.number} ${workPackage.title}`}
      subtitle={`Led by ${workPackage.leadShortName} · ${preventLineBreaks(formatMonthNumbers(workPackage))}`}
      leading={<ColorDot colorIndex={workPackage.number - 1} />}
      detail={detail}
      onPress={onPress}
    />
  );
}
