import { getCountryName } from '@consorta/domain/countries';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { HeaderStats } from '../../components/screen/HeaderStats';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { StatusBadge } from '../../components/StatusBadge';
import type { StatusAppearance } from '../../components/statuses';
import { usePartners } from '../../hooks/partners';
import { useProject } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { SPACING } from '../../theme/metrics';

const COORDINATOR_BADGE: StatusAppearance = { label: 'Coordinator', icon: 'star', tone: 'info' };
const ASSOCIATED_BADGE: StatusAppearance = { label: 'Associated', icon: 'link', tone: 'neutral' };
const OWN_TEAM_BADGE: StatusAppearance = { label: 'Your team', icon: 'people', tone: 'success' };

type RowProps = {
  projectId: string;
  partner: Schema<'Partner'>;
};

function PartnerRow({ projectId, partner }: RowProps) {
  const navigation = useNavigation();
  const isOwnOrganisation = useCurrentUser().orgId === partner.orgId;
  const badges: StatusAppearance[] = [
    { label: getCountryName(partner.country), icon: 'location', tone: 'neutral' },
    ...(partner.isCoordinator ? [COORDINATOR_BADGE] : []),
    ...(partner.kind === 'associated' ? [ASSOCIATED_BADGE] : []),
    ...(isOwnOrganisation ? [OWN_TEAM_BADGE] : []),
  ];

  return (
    <ListRow
      title={`${partner.number}. ${partner.shortName}`}
      subtitle={partner.legalName}
      leading={<Monogram name={partner.shortName} />}
      detail={
        <View style={styles.badges}>
          {badges.map((badge) => (
            <StatusBadge key={badge.label} status={badge} isInline />
          ))}
        </View>
      }
      statusLabel={badges.map(({ label }) => label).join(', ')}
      onPress={() => navigation.navigate('PartnerDetails', { projectId, orgId: partner.orgId })}
    />
  );
}

type Props = StaticScreenProps<{ projectId: string }>;

export function PartnersScreen({ route }: Props) {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const project = useProject(projectId).data;
  const partnersQuery = usePartners(projectId);
  const partners = partnersQuery.data;
  if (!partners) {
    return <QueryFallbackScreen title="Partners" queries={[partnersQuery]} />;
  }

  const countryCount = new Set(partners.map(({ country }) => country)).size;
  const header = (
    <ScreenHeader title="Partners" subtitle={project?.acronym}>
      <HeaderStats
        stats={[
          { value: String(partners.length), label: partners.length === 1 ? 'Partner' : 'Partners' },
          { value: String(countryCount), label: countryCount === 1 ? 'Country' : 'Countries' },
        ]}
      />
    </ScreenHeader>
  );
  const footer = project?.role === 'coordinator' && (
    <ScreenFooter>
      <AppButton
        label="Invite partner"
        icon="person-add"
        onPress={() => navigation.navigate('InvitePartner', { projectId })}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenList
        items={partners}
        getKey={(partner) => partner.orgId}
        renderItem={(partner) => <PartnerRow projectId={projectId} partner={partner} />}
        emptyState={
          <EmptyState
            icon="business"
            title="No partners yet"
            message="The coordinator invites each partner with a code."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badges: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
