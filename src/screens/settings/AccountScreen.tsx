import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Card, ListCard } from '../../components/Card';
import { ChipGroup, type ChipOption } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { useCurrentUser } from '../../hooks/session';
import { getServices } from '../../services/registry';
import {
  updatePreferences,
  usePreferencesStore,
  type Preferences,
} from '../../store/preferencesStore';
import { showFailure } from '../../store/snackbarStore';
import { OfflineQueueRow } from '../offline/OfflineQueueRow';
import { DisplayNameSheet } from './DisplayNameSheet';
import { EmailSection } from './EmailSection';
import { OrganisationSection } from './OrganisationSection';
import { SignOutButton } from './SignOutButton';

const APPEARANCE_OPTIONS: ChipOption<Preferences['appearance']>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function AccountScreen() {
  const user = useCurrentUser();
  const appearance = usePreferencesStore((state) => state.appearance);
  const [isEditingName, setIsEditingName] = useState(false);
  const { version, platform } = getServices().appInfo;

  return (
    <Screen
      header={
        <ScreenHeader
          variant="tab"
          title="Settings"
          subtitle="Your account and your organisation"
        />
      }
    >
      <ScreenScrollView>
        <ListCard>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            leading={<Monogram name={user.displayName} size={48} />}
            onPress={() => setIsEditingName(true)}
          />
        </ListCard>
        <OrganisationSection />
        {user.orgId !== null && <EmailSection />}
        <Section title="Appearance">
          <Card>
            <ChipGroup
              label="Appearance"
              options={APPEARANCE_OPTIONS}
              selectedValue={appearance}
              onSelect={(value) => void updatePreferences({ appearance: value }).catch(showFailure)}
            />
          </Card>
        </Section>
        <ListCard>
          <OfflineQueueRow />
        </ListCard>
        <SignOutButton />
        <AppText variant="caption" tone="muted" align="center">
          Consorta {version} · {platform}
        </AppText>
      </ScreenScrollView>
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
