import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { useCurrentUser } from '../../hooks/session';

/** Administrators choose between creating and joining. Staff can only enter a code. */
export function AddProjectButton() {
  const navigation = useNavigation();
  const { isAdministrator } = useCurrentUser();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const enterInviteCode = () => navigation.navigate('EnterInviteCode');

  const items: MenuItem[] = [
    {
      icon: 'briefcase',
      title: 'Create project',
      subtitle: 'Your organisation coordinates it',
      onPress: () => navigation.navigate('CreateProject'),
    },
    {
      icon: 'key',
      title: 'Enter invite code',
      subtitle: 'Join a project that you were invited to',
      onPress: enterInviteCode,
    },
  ];

  return (
    <>
      <IconButton
        icon="add"
        label="Add a project"
        variant="header"
        onPress={isAdministrator ? () => setIsMenuOpen(true) : enterInviteCode}
      />
      {isMenuOpen && (
        <MenuSheet title="Add a project" items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
