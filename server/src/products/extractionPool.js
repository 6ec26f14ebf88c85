export const createExtractionPool = () => ({ close: async () => {} });
