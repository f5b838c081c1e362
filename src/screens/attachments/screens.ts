export const attachmentScreens = {};
