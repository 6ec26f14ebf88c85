export function useSharedProduct() {}
