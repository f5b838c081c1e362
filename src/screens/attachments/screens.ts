import { AttachmentViewerScreen } from './AttachmentViewerScreen';

export const attachmentScreens = {
  AttachmentViewer: AttachmentViewerScreen,
};
