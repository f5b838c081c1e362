import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

type Props = {
  projectId: string;
  periodId: string;
  /** A statement's partner. Without it, the link leads to the period report's documents. */
  orgId?: string;
};

export function DocumentsLink({ projectId, periodId, orgId }: Props) {
  const navigation = useNavigation();
  const openDocuments = () =>
    orgId
      ? navigation.navigate('StatementDocuments', { projectId, periodId, orgId })
      : navigation.navigate('ReportDocuments', { projectId, periodId });
  return (
    <ListCard>
      <ListRow
        title="Documents"
        subtitle="Export, or copy figures for the portal"
        leading={<IconTile icon="download" />}
        onPress={openDocuments}
      />
    </ListCard>
  );
}
