import { Router } from 'express';
import { serializeUser } from '../account/userSerializer.js';
import { redeemReceipt } from './billingService.js';

// Each receipt costs a request to the store.
const RECEIPTS_PER_USER = { name: 'receiptsPerUser', maxCount: 60, windowSeconds: 3600 };

export function createBillingRoutes(context) {
  const router = Router();

  router.post('/billing/receipts', async (request, response) => {
    const userId = request.user.id;
    await context.rateLimiter.consume(RECEIPTS_PER_USER, userId);
    const user = await redeemReceipt(context, { userId, receipt: request.body.receipt });
    response.json(serializeUser(context, user));
  });

  return router;
}
