import cors from 'cors';
import express from 'express';
import { readConfig } from '../src/config.js';
import { createContext } from '../src/createContext.js';
import { createApp } from '../src/http/createApp.js';
import { startServer } from '../src/startServer.js';
import { createDevRoutes } from './devRoutes.js';
import { startSmtpSink } from './smtpSink.js';

/** The real server with stand-ins for mail, shop, billing and push. `environment` overrides the defaults. */
export async function startDevServer(environment) {
  const smtpSink = await startSmtpSink();
  const config = readConfig({
    MAIL_FROM: 'Nidelle <hello@nidelle.example>',
    SECRET_KEY: 'development-only-secret-key-not-for-production',
    LOG_LEVEL: 'warn',
    ...environment,
    SMTP_URL: smtpSink.url,
  });
  const context = createContext(config);

  const app = express();
  // The browser preview has another origin. A phone needs no CORS.
  app.use(cors({ exposedHeaders: ['Server-Time'] }));
  app.use(createDevRoutes(context, { smtpSink }));
  app.use(createApp(context));

  const server = await startServer(context, app);
  return { context, stop: () => Promise.all([server.stop(), smtpSink.stop()]) };
}
