import { useAsyncAction } from '../../components/useAsyncAction';
import { useConfirmImport, useSpreadsheet } from '../../hooks/imports';
import { getServices } from '../../services/registry';
import { ChooseFileStep } from './ChooseFileStep';
import { FileStep } from './FileStep';
import { ResultStep } from './ResultStep';
import type { ImportDefinition } from './stepProps';

export function ImportFlow(definition: ImportDefinition) {
  const { file, chooseFile, clearFile } = useSpreadsheet();
  const fileChoice = useAsyncAction(chooseFile);
  const confirmImport = useConfirmImport(definition.target);

  if (confirmImport.data) {
    return (
      <ResultStep {...definition} result={confirmImport.data} onRestart={confirmImport.reset} />
    );
  }
  if (!file) {
    return <ChooseFileStep {...definition} fileChoice={fileChoice} />;
  }
  return (
    <FileStep
      key={file.id}
      {...definition}
      fileChoice={fileChoice}
      file={file}
      onConfirm={async (confirmation) => {
        await confirmImport.mutateAsync(confirmation);
        getServices().playSuccessHaptic();
        clearFile();
      }}
    />
  );
}
