import { Router } from 'express';

export function createImageDownloadRoutes() {
  return Router();
}

export function createPhotoUploadRoutes() {
  return Router();
}
