import type { useAsyncAction } from '../../components/useAsyncAction';
import type { ImportTarget } from '../../hooks/imports';
import type { ImportTexts } from './importTexts';

export type ImportDefinition = {
  target: ImportTarget;
  texts: ImportTexts;
  subtitle: string | undefined;
};

export type StepProps = ImportDefinition & {
  /** Opens the file picker. */
  fileChoice: ReturnType<typeof useAsyncAction>;
};
