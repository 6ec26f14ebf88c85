import compression from 'compression';
import cookieParser from 'cookie-parser';
import express from 'express';
import helmet from 'helmet';
import { createAccountRoutes } from '../account/accountRoutes.js';
import { createAuthRoutes } from '../auth/authRoutes.js';
import { createSessionMiddleware } from '../auth/sessionMiddleware.js';
import { createBillingRoutes } from '../billing/billingRoutes.js';
import { createChecklistRoutes } from '../checklist/checklistRoutes.js';
import { createGuestClaimRoutes } from '../claims/guestClaimRoutes.js';
import { createOwnerClaimRoutes } from '../claims/ownerClaimRoutes.js';
import { createErrorPageHandler, prefersHtml } from '../guest/errorPage.js';
import { createGuestRoutes } from '../guest/guestRoutes.js';
import { createImageDownloadRoutes, createPhotoUploadRoutes } from '../images/imageRoutes.js';
import { createInvitationRoutes } from '../invitations/invitationRoutes.js';
import { createItemRoutes } from '../items/itemRoutes.js';
import { createPushTokenRoutes } from '../notifications/pushTokenRoutes.js';
import { createProductRoutes } from '../products/productRoutes.js';
import { createRegistryRoutes } from '../registries/registryRoutes.js';
import { createStatsRoutes, createViewRoutes } from '../stats/statsRoutes.js';
import { createHealthRoutes } from './healthRoutes.js';
import { sendProblem } from './problemHandler.js';
import { createRequestLogger } from './requestLogger.js';
import { createRequestValidation } from './requestValidation.js';

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'"],
    imgSrc: ["'self'"],
    fontSrc: ["'self'"],
    connectSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

// Browsers load these, with whatever query parameters a messaging app adds, so they precede the API validator.
const PAGE_ROUTE_FACTORIES = [createViewRoutes, createGuestRoutes, createImageDownloadRoutes];

const API_ROUTE_FACTORIES = [
  createHealthRoutes,
  createAuthRoutes,
  createAccountRoutes,
  createRegistryRoutes,
  createItemRoutes,
  createPhotoUploadRoutes,
  createInvitationRoutes,
  createGuestClaimRoutes,
  createOwnerClaimRoutes,
  createChecklistRoutes,
  createProductRoutes,
  createStatsRoutes,
  createBillingRoutes,
  createPushTokenRoutes,
];

function createApiHeaders(clock) {
  return (_request, response, next) => {
    response.set({ 'Server-Time': clock.now().toISOString(), 'Cache-Control': 'private, no-store' });
    next();
  };
}

/** @param {import('../createContext.js').Context} context */
export function createApp(context, { validateResponses = false } = {}) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.use(createRequestLogger(context.logger));
  app.use(helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));
  app.use(cookieParser());
  app.use(PAGE_ROUTE_FACTORIES.map((createRoutes) => createRoutes(context)));

  app.use(createApiHeaders(context.clock));
  app.use(compression());
  app.use(createSessionMiddleware(context));
  app.use(createRequestValidation({ validateResponses }));
  app.use(API_ROUTE_FACTORIES.map((createRoutes) => createRoutes(context)));
  app.use(createErrorPageHandler(context, prefersHtml));
  app.use(sendProblem);
  return app;
}
