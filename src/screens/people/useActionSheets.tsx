import { useState } from 'react';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { showSuccess } from '../../store/snackbarStore';

/** A menu item that asks before it runs. Its `title` also labels the confirming button. */
export interface ConfirmedAction extends Omit<MenuItem, 'onPress'> {
  question: string;
  consequence: string;
  successMessage: string;
  run(): Promise<unknown>;
}

/** A row's menu and the confirmation that follows it. The screen renders `sheets`. */
export function useActionSheets() {
  const [menu, setMenu] = useState<{ title: string; items: MenuItem[] }>();
  const [pendingAction, setPendingAction] = useState<ConfirmedAction>();

  function openMenu(title: string, actions: readonly (MenuItem | ConfirmedAction)[]) {
    const items = actions.map((action) =>
      'run' in action ? { ...action, onPress: () => setPendingAction(action) } : action,
    );
    setMenu({ title, items });
  }

  const sheets = (
    <>
      {menu && <MenuSheet {...menu} onClose={() => setMenu(undefined)} />}
      {pendingAction && (
        <ConfirmationSheet
          title={pendingAction.question}
          message={pendingAction.consequence}
          confirmLabel={pendingAction.title}
          variant={pendingAction.isDestructive ? 'danger' : 'primary'}
          onConfirm={() =>
            pendingAction.run().then(() => showSuccess(pendingAction.successMessage))
          }
          onClose={() => setPendingAction(undefined)}
        />
      )}
    </>
  );
  return { openMenu, confirmAction: setPendingAction, sheets };
}
