import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { useDeleteProject } from '../../hooks/projects';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';

type Props = {
  project: Schema<'Project'>;
};

/** The coordinator's menu button in Project home's header. */
export function ProjectMenu({ project: { id: projectId, acronym, periods } }: Props) {
  const navigation = useNavigation();
  const deletion = useDeleteProject(projectId);
  const [openSheet, setOpenSheet] = useState<'menu' | 'deletion'>();
  const closeSheet = () => setOpenSheet(undefined);

  async function deleteProject() {
    await deletion.mutateAsync();
    showSuccess(`${acronym} was deleted`);
    navigation.dispatch(StackActions.popToTop());
  }

  const editItem: MenuItem = {
    icon: 'pencil',
    title: 'Edit project',
    subtitle: 'Grant details, duration and periods',
    onPress: () => navigation.navigate('EditProject', { projectId }),
  };
  const deleteItem: MenuItem = {
    icon: 'trash',
    title: 'Delete project',
    isDestructive: true,
    onPress: () => setOpenSheet('deletion'),
  };
  const hasSubmittedPeriod = periods.some(({ status }) => status === 'submitted');

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Project menu"
        variant="header"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={acronym}
          items={hasSubmittedPeriod ? [editItem] : [editItem, deleteItem]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deletion' && (
        <ConfirmationSheet
          title={`Delete ${acronym}?`}
          message="Its plan and your organisation’s timesheets, trips, costs and budget in it are deleted for good, and every partner loses access."
          confirmLabel="Delete project"
          variant="danger"
          onConfirm={deleteProject}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
