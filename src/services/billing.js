export const createBilling = () => ({});
