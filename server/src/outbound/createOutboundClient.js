export const createOutboundClient = () => ({ close: async () => {} });
