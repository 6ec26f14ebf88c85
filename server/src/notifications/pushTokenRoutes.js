import { Router } from 'express';

export function createPushTokenRoutes() {
  return Router();
}
