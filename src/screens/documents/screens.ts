import { DocumentViewerScreen } from './DocumentViewerScreen';
import { ReportDocumentsScreen } from './ReportDocumentsScreen';
import { StatementDocumentsScreen } from './StatementDocumentsScreen';

export const documentScreens = {
  StatementDocuments: StatementDocumentsScreen,
  ReportDocuments: ReportDocumentsScreen,
  DocumentViewer: DocumentViewerScreen,
};
