// Well within a job's lease, so that no other process takes the job during the request.
const GATEWAY_TIMEOUT_MS = 10_000;

// gorush passes on APNs reason codes, and FCM's error messages without their codes.
const INVALID_TOKEN_ERRORS = [
  'BadDeviceToken',
  'ExpiredToken',
  'Unregistered',
  'NotRegistered',
  'Requested entity was not found',
  'not a valid FCM registration token',
];

// expo-notifications exposes the payload's `body` key as `content.data`: an object on iOS, JSON text on Android.
// `topic` is the bundle id on iOS only. On Android it would address an FCM topic in place of the token.
const PLATFORM_FIELD_FACTORIES = {
  ios: (data) => ({
    platform: 1,
    topic: 'app.nidelle',
    push_type: 'alert',
    sound: 'default',
    data: { body: data },
  }),
  android: (data) => ({
    platform: 2,
    android: { priority: 'high', notification: { channel_id: 'default' } },
    data: { body: JSON.stringify(data) },
  }),
};

/**
 * Posts to a gorush server, which reports failed pushes only when its `core.sync` is true.
 * It masks the tokens in that report, so each request carries a single token.
 *
 * @returns {import('./deliverPush.js').PushSender}
 */
export function createGatewayPushSender(gatewayUrl) {
  return {
    async send({ token, platform, title, body, data }) {
      const notification = {
        tokens: [token],
        title,
        message: body,
        ...PLATFORM_FIELD_FACTORIES[platform](data),
      };
      const response = await fetch(`${gatewayUrl}/api/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications: [notification] }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      const responseText = await response.text();
      if (!response.ok) throw new Error(`push gateway returned status ${response.status}`);

      const failure = JSON.parse(responseText).logs?.find((entry) => entry.type === 'failed-push');
      if (!failure) return { isTokenInvalid: false };
      if (INVALID_TOKEN_ERRORS.some((text) => failure.error.includes(text))) return { isTokenInvalid: true };
      // An APNs transport error quotes a URL that contains the token.
      throw new Error(
        `push gateway reported a failed ${platform} push: ${failure.error.replaceAll(token, '[token]')}`,
      );
    },
  };
}
