import { Router } from 'express';

export function createChecklistRoutes() {
  return Router();
}
