import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// The server's largest variant is 1,200 px.
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

/**
 * Returns the URI of a downsized JPEG copy, since the server does not read HEIC.
 * The manipulator applies the EXIF orientation when it decodes `uri`.
 *
 * @param {{ uri: string, width: number, height: number }} asset
 */
export async function convertToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return jpeg.uri;
}
