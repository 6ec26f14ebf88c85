export const createGatewayPushSender = () => null;
