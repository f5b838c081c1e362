import { Notice } from '../Notice';
import type { FormStatus } from './useAppForm';

type Props<Item extends { version: number }> = {
  form: FormStatus;
  /** The version that the form was filled from, and that saving sends. */
  edited: Item | undefined;
  latest: Item | undefined;
  onReload(latest: Item): void;
};

/** Offers to fill the form again when its record was changed somewhere else in the meantime. */
export function OutdatedRecordNotice<Item extends { version: number }>(props: Props<Item>) {
  const { form, edited, latest, onReload } = props;
  if (!latest || latest.version === edited?.version || form.isSubmitting || form.isSaved()) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title="Changed somewhere else"
      message="Reload to edit the latest version."
      action={{ label: 'Reload', onPress: () => onReload(latest) }}
    />
  );
}
