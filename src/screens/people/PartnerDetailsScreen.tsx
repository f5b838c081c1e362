import { getCountryName } from '@consorta/domain/countries';
import { formatRatio } from '@consorta/domain/ratio';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { EmptyStateScreen } from '../../components/states/EmptyStateScreen';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { usePartners } from '../../hooks/partners';
import { useProject } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { METHOD_LABELS } from '../personnel/personnelLabels';
import { FigureRow } from '../reports/FigureRow';
import { MethodSection } from './MethodSection';
import { GrantTermsSheet, PARTNER_KIND_LABELS, PicSheet } from './PartnerSheets';

type DetailsProps = {
  project: Schema<'Project'>;
  partner: Schema<'Partner'>;
};

function PartnerDetails({ project, partner }: DetailsProps) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'grantTerms' | 'pic'>();
  const projectId = project.id;
  const isOwnOrganisation = user.orgId === partner.orgId;
  const isOwnAdministrator = isOwnOrganisation && user.isAdministrator;
  const isBeneficiary = partner.kind === 'beneficiary';
  const isCoordinator = project.role === 'coordinator';
  const isInset = isCoordinator || isOwnAdministrator;
  const termProps = {
    isInset,
    onPress: isCoordinator ? () => setOpenSheet('grantTerms') : undefined,
  };
  const sheetProps = { projectId, partner, onClose: () => setOpenSheet(undefined) };

  return (
    <ScreenScrollView>
      <Card style={styles.identity}>
        <Monogram name={partner.shortName} />
        <View style={styles.names}>
          <AppText variant="label">{partner.legalName}</AppText>
          <AppText variant="caption" tone="muted">
            {getCountryName(partner.country)}
          </AppText>
        </View>
      </Card>
      {isOwnOrganisation && (
        <ListCard>
          <ListRow
            title="Project team"
            subtitle="Your people on this project"
            leading={<IconTile icon="people" />}
            onPress={() => navigation.navigate('ProjectTeam', { projectId })}
          />
        </ListCard>
      )}
      <Section title="In the grant agreement">
        <ListCard>
          <FigureRow title="Number" value={String(partner.number)} {...termProps} />
          <FigureRow
            title="Role"
            value={partner.isCoordinator ? 'Coordinator' : PARTNER_KIND_LABELS[partner.kind]}
            {...termProps}
          />
          {isBeneficiary && (
            <FigureRow
              title="Funding rate"
              value={formatRatio(partner.fundingRate)}
              {...termProps}
            />
          )}
          <FigureRow
            title="PIC"
            value={partner.pic ?? 'Not entered'}
            isInset={isInset}
            onPress={isOwnAdministrator ? () => setOpenSheet('pic') : undefined}
          />
          {isBeneficiary && !isOwnAdministrator && (
            <FigureRow
              title="Personnel costs"
              value={METHOD_LABELS[partner.personnelCostMethod].title}
              isInset={isInset}
            />
          )}
        </ListCard>
      </Section>
      {isBeneficiary && isOwnAdministrator && (
        <MethodSection projectId={projectId} partner={partner} />
      )}
      {openSheet === 'grantTerms' && <GrantTermsSheet {...sheetProps} />}
      {openSheet === 'pic' && <PicSheet {...sheetProps} />}
    </ScreenScrollView>
  );
}

type Props = StaticScreenProps<{ projectId: string; orgId: string }>;

export function PartnerDetailsScreen({ route: { params } }: Props) {
  const projectQuery = useProject(params.projectId);
  const partnersQuery = usePartners(params.projectId);
  const project = projectQuery.data;
  if (!project || !partnersQuery.data) {
    return <QueryFallbackScreen title="Partner" queries={[projectQuery, partnersQuery]} />;
  }

  const partner = partnersQuery.data.find(({ orgId }) => orgId === params.orgId);
  if (!partner) {
    return (
      <EmptyStateScreen
        screenTitle="Partner"
        tone="neutral"
        icon="business"
        title="Not in this project"
        message="Go back to see the current partners."
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={partner.shortName} subtitle={`Partner in ${project.acronym}`} />}
    >
      <PartnerDetails project={project} partner={partner} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1, gap: 2 },
});
