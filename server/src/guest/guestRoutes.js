import { Router } from 'express';

export function createGuestRoutes() {
  return Router();
}
