import { DocumentViewerScreen } from './DocumentViewerScreen';

export const documentScreens = {
  DocumentViewer: DocumentViewerScreen,
};
