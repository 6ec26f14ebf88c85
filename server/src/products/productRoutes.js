import { Router } from 'express';

export function createProductRoutes() {
  return Router();
}
