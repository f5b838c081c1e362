import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';
import { InviteCodeCard } from './InviteCodeCard';

type Props = StaticScreenProps<{ code?: string } | undefined>;

export function EnterInviteCodeScreen({ route }: Props) {
  const navigation = useNavigation();
  const code = route.params?.code;

  function leaveScreen({ projectId }: Schema<'Invite'>) {
    navigation.dispatch(
      projectId ? StackActions.replace('ProjectHome', { projectId }) : StackActions.popToTop(),
    );
  }

  return (
    <Screen header={<ScreenHeader title="Join with a code" />}>
      <ScreenScrollView>
        <InviteCodeCard key={code} initialCode={code} onJoined={leaveScreen} />
        <Section title="Two kinds of code">
          <ListCard>
            <ListRow
              title="From a coordinator"
              subtitle="Adds your organisation to their project. An administrator enters it."
              leading={<IconTile icon="business" />}
            />
            <ListRow
              title="From your administrator"
              subtitle="Adds you to your organisation, or to its team on a project."
              leading={<IconTile icon="person-add" />}
            />
          </ListCard>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
