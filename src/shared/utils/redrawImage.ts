import { ImageManipulator, type SaveOptions } from 'expo-image-manipulator';

/** Draws an image afresh into a temporary file: upright, never enlarged, and with no metadata. */
export async function redrawImage(uri: string, maxPixels: number, saveAs: SaveOptions) {
  const context = ImageManipulator.manipulate(uri);
  const bitmaps: { release(): void }[] = [context];

  async function render() {
    const image = await context.renderAsync();
    bitmaps.push(image);
    return image;
  }

  try {
    let image = await render();
    const scale = Math.sqrt(maxPixels / (image.width * image.height));
    if (scale < 1) {
      context.resize({ width: Math.floor(image.width * scale) });
      image = await render();
    }
    return await image.saveAsync(saveAs);
  } finally {
    bitmaps.forEach((bitmap) => bitmap.release());
  }
}
