import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { StatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { SEVERITY_APPEARANCES } from './checkLabels';

type Props = {
  check: Schema<'ComplianceCheck'>;
  params: StatementParams;
};

/** A failed check. */
export function CheckRow({ check: { code, severity, title, summary }, params }: Props) {
  const navigation = useNavigation();
  const { label, icon, tone } = SEVERITY_APPEARANCES[severity];
  return (
    <ListRow
      title={title}
      detail={
        <AppText variant="caption" tone="muted">
          <AppText variant="caption" tone={tone}>
            {label}
          </AppText>
          {` · ${summary}`}
        </AppText>
      }
      statusLabel={`${label}, ${summary}`}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => navigation.navigate('StatementCheck', { ...params, code })}
    />
  );
}
