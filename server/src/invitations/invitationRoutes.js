import { Router } from 'express';

export function createInvitationRoutes() {
  return Router();
}
