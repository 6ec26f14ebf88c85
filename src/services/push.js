export const createPush = () => ({});
