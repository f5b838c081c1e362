import type { DateOrder } from '@consorta/domain/importRules';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Skeleton } from '../../components/states/Skeleton';
import { useImportPreview, type ImportConfirmation } from '../../hooks/imports';
import { ApiError, getErrorMessage } from '../../lib/apiError';
import type { Spreadsheet } from '../../lib/spreadsheetUpload';
import { DateOrderChoice } from './DateOrderChoice';
import { FileCard } from './FileCard';
import { PreviewStep } from './PreviewStep';
import type { StepProps } from './stepProps';
import { TemplateSection } from './TemplateSection';

type Props = StepProps & {
  file: Spreadsheet;
  onConfirm(confirmation: ImportConfirmation): Promise<void>;
};

/** A chosen file: while it is read, when it is refused, its date question, and its preview. */
export function FileStep({ file, onConfirm, ...stepProps }: Props) {
  const { target, texts, subtitle, fileChoice } = stepProps;
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const { data, error, isFetching, refetch } = useImportPreview(target, file, dateOrder);

  if (data?.type === 'preview') {
    return (
      <PreviewStep
        {...stepProps}
        file={file}
        preview={data}
        dateOrder={dateOrder}
        onResetDateOrder={() => setDateOrder(undefined)}
        onConfirm={(previewHash) => onConfirm({ file, dateOrder, previewHash })}
      />
    );
  }

  const isLoading = !data && (isFetching || !error);
  const hasFailed = !data && !isLoading;
  const isRefused = hasFailed && error instanceof ApiError && !error.isTransient;
  const footer = (
    <ScreenFooter errorMessage={fileChoice.errorMessage}>
      <AppButton
        label="Choose another file"
        variant={isRefused ? 'primary' : 'outline'}
        onPress={fileChoice.run}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader title={texts.title} subtitle={subtitle} />} footer={footer}>
      <ScreenScrollView>
        <FileCard file={file} subtitle={isLoading ? 'Reading…' : undefined} isLoading={isLoading} />
        {isLoading && <Skeleton />}
        {data && <DateOrderChoice question={data} onSelect={setDateOrder} />}
        {hasFailed && (
          <Notice
            tone="danger"
            title={isRefused ? 'This file cannot be imported' : 'The file could not be checked'}
            message={getErrorMessage(error)}
            action={isRefused ? undefined : { label: 'Retry', onPress: () => void refetch() }}
          />
        )}
        {isRefused && <TemplateSection target={target} texts={texts} />}
      </ScreenScrollView>
    </Screen>
  );
}
