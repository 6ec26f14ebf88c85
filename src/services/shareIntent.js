export const shareIntent = {};
