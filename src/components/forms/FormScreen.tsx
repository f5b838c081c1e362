import type { ReactNode } from 'react';
import { AppButton } from '../AppButton';
import { Screen } from '../screen/Screen';
import { ScreenFooter } from '../screen/ScreenFooter';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScreenScrollView } from '../screen/ScreenScrollView';
import { DiscardGuard } from './DiscardGuard';
import type { FormStatus } from './useAppForm';

export const FIELD_ERRORS_HINT = { icon: 'alert-circle', text: 'Check the marked fields' } as const;

type Props = {
  form: FormStatus;
  title: string;
  subtitle?: string;
  headerTrailing?: ReactNode;
  submitLabel: string;
  /** False for forms that save on the phone. */
  needsConnection?: boolean;
  children: ReactNode;
};

export function FormScreen({
  form,
  title,
  subtitle,
  headerTrailing,
  submitLabel,
  needsConnection = true,
  children,
}: Props) {
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} trailing={headerTrailing} />}
      footer={
        <ScreenFooter
          errorMessage={form.errorMessage}
          hint={form.hasFieldErrors ? FIELD_ERRORS_HINT : undefined}
        >
          <AppButton
            label={submitLabel}
            needsConnection={needsConnection}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </ScreenFooter>
      }
    >
      <ScreenScrollView isForm>{children}</ScreenScrollView>
      <DiscardGuard form={form} />
    </Screen>
  );
}
