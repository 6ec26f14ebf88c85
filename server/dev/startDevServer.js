import cors from 'cors';
import express from 'express';
import { readConfig } from '../src/config.js';
import { createContext } from '../src/createContext.js';
import { createApp } from '../src/http/createApp.js';
import { startServer } from '../src/startServer.js';
import { createDevRoutes } from './devRoutes.js';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.js';
import { createPushRecorder } from './pushRecorder.js';
import { createShopRoutes } from './shop/shopRoutes.js';
import { startSmtpSink } from './smtpSink.js';

/** The real server with stand-ins for mail, shop, billing and push. `environment` overrides the defaults. */
export async function startDevServer(environment, { addressPolicy } = {}) {
  const smtpSink = await startSmtpSink();
  const config = readConfig({
    MAIL_FROM: 'Nidelle <hello@nidelle.example>',
    SECRET_KEY: 'development-only-secret-key-not-for-production',
    LOG_LEVEL: 'warn',
    ...environment,
    SMTP_URL: smtpSink.url,
  });
  const pushRecorder = createPushRecorder();
  const context = createContext(config, {
    addressPolicy,
    receiptVerifier: fakeReceiptVerifier,
    pushSender: pushRecorder,
  });

  const app = express();
  // The browser preview has another origin. A phone needs no CORS.
  app.use(cors({ exposedHeaders: ['Server-Time'] }));
  app.use(createDevRoutes(context, { smtpSink, pushRecorder }));
  app.use(createShopRoutes(config));
  app.use(createApp(context));

  const server = await startServer(context, app);
  return { context, stop: () => Promise.all([server.stop(), smtpSink.stop()]) };
}
