export const createFakeShareIntent = () => ({});
