import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { StatementParams } from '../../hooks/statements';

/** Without `orgId`, the link leads to the period report's documents. */
type Props = Omit<StatementParams, 'orgId'> & { orgId?: string };

export function DocumentsLink({ orgId, ...params }: Props) {
  const navigation = useNavigation();
  const openDocuments = () =>
    orgId
      ? navigation.navigate('StatementDocuments', { ...params, orgId })
      : navigation.navigate('ReportDocuments', params);
  return (
    <ListCard>
      <ListRow
        title="Documents"
        subtitle={
          params.submission ? 'Export this version' : 'Export, or copy figures for the portal'
        }
        leading={<IconTile icon="download" />}
        onPress={openDocuments}
      />
    </ListCard>
  );
}
