import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export type PhotoEncoding = { maxEdgePixels: number; jpegQuality: number };

export const MEAL_PHOTO_ENCODING: PhotoEncoding = { maxEdgePixels: 1280, jpegQuality: 0.8 };
/** A label photo never leaves the device, and its small print needs more pixels. */
export const LABEL_PHOTO_ENCODING: PhotoEncoding = { maxEdgePixels: 2400, jpegQuality: 0.92 };

/** Writes an upright JPEG without metadata, and so without a location, to the cache. Resolves with its URI. */
export async function reencodePhoto(sourceUri: string, { maxEdgePixels, jpegQuality }: PhotoEncoding): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Native bitmaps are large, and the JavaScript garbage collector would free them late.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    // The dimensions that a camera or picker reports can ignore the EXIF rotation; the decoded image's do not.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdgePixels) {
      const size = image.width >= image.height ? { width: maxEdgePixels } : { height: maxEdgePixels };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality })).uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
