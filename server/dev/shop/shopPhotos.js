import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import sharp from 'sharp';

const ART_DIRECTORY = `${import.meta.dirname}/art`;
const PHOTO_SIZE_PX = 800;

export const PHOTO_SLUGS = readdirSync(ART_DIRECTORY).map((fileName) => basename(fileName, '.svg'));

export const renderPhoto = (slug) =>
  sharp(`${ART_DIRECTORY}/${slug}.svg`).resize(PHOTO_SIZE_PX).png().toBuffer();
