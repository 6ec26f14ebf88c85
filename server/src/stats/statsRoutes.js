import { Router } from 'express';

export function createStatsRoutes() {
  return Router();
}

export function createViewRoutes() {
  return Router();
}
