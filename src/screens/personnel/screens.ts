export const personnelScreens = {};
