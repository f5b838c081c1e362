import { formatFileSize } from '@consorta/domain/attachmentRules';
import { ActivityIndicator } from 'react-native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Spreadsheet } from '../../lib/spreadsheetUpload';
import { usePalette } from '../../theme/theme';

type Props = {
  file: Spreadsheet;
  /** The file's size by default. */
  subtitle?: string;
  isLoading?: boolean;
};

export function FileCard({ file, subtitle = formatFileSize(file.sizeBytes), isLoading }: Props) {
  const { accent } = usePalette();
  return (
    <ListCard>
      <ListRow
        title={file.fileName}
        subtitle={subtitle}
        leading={<IconTile icon="document-text" />}
        trailing={isLoading && <ActivityIndicator color={accent} aria-hidden />}
      />
    </ListCard>
  );
}
