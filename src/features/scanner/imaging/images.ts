import type { SkCanvas, SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';

import type { Size } from '../detection/corners';
import type { Thumbnail } from '../detection/plane';
import type { Studio } from './studio';

/** Whatever is transparent in a PNG comes out white. */
export function decode(studio: Studio, encoded: Uint8Array): SkImage {
  const { Skia, AlphaType, keep } = studio;
  // On a phone Skia reads the whole buffer behind a view, so it gets a buffer of its own.
  const data = keep(Skia.Data.fromBytes(new Uint8Array(encoded)));
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error('The photo could not be decoded.');
  keep(image);
  if (image.getImageInfo().alphaType === AlphaType.Opaque) return image;
  return drawImage(studio, sizeOf(image), (canvas) => canvas.drawImage(image, 0, 0));
}

export function sizeOf(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}

export function withLongestSide(size: Size, longestSide: number): Size {
  return scaleSize(size, longestSide / Math.max(size.width, size.height));
}

/**
 * Makes an image by drawing on white. The surface is in plain memory, not on the GPU, so every
 * phone gives the same pixels, also while the app is in the background.
 */
export function drawImage(
  { Skia, keep }: Studio,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error('There is not enough memory for the page.');
  const canvas = keep(surface).getCanvas();
  canvas.clear(Skia.Color('white'));
  draw(canvas);
  return keep(surface.makeImageSnapshot());
}

/**
 * Shows an image through a 3×3 matrix. A shader is a recipe for pixels, and costs nothing until it
 * is painted. Mipmaps make every source pixel count when shrinking (on a phone, `drawImageRect`
 * leaves them out). The nearest one will do: blending two takes five times as long.
 */
export function imageShader(studio: Studio, image: SkImage, matrix: number[]): SkShader {
  const { Skia, FilterMode, MipmapMode, TileMode, keep } = studio;
  const { Clamp } = TileMode;
  const placed = keep(Skia.Matrix(matrix));
  return keep(image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.Nearest, placed));
}

export function stretched(studio: Studio, image: SkImage, { width, height }: Size): SkShader {
  const rows = [
    [width / image.width(), 0, 0],
    [0, height / image.height(), 0],
    [0, 0, 1],
  ];
  return imageShader(studio, image, rows.flat());
}

export function paintWith({ Skia, keep }: Studio, shader: SkShader): SkPaint {
  const paint = keep(Skia.Paint());
  paint.setShader(shader);
  return paint;
}

export function drawShader(studio: Studio, shader: SkShader, size: Size): SkImage {
  return drawImage(studio, size, (canvas) => canvas.drawPaint(paintWith(studio, shader)));
}

export function resize(studio: Studio, image: SkImage, size: Size): SkImage {
  return drawShader(studio, stretched(studio, image, size), size);
}

export function readPixels(studio: Studio, image: SkImage): Thumbnail {
  const size = sizeOf(image);
  const pixels = image.readPixels(0, 0, rgbaLayout(studio, size));
  if (!pixels) throw new Error('The photo could not be read.');
  return { ...size, rgba: new Uint8Array(pixels) };
}

export function fromPixels(studio: Studio, thumbnail: Thumbnail): SkImage {
  const { Skia, keep } = studio;
  const data = keep(Skia.Data.fromBytes(thumbnail.rgba));
  const image = Skia.Image.MakeImage(rgbaLayout(studio, thumbnail), data, thumbnail.width * 4);
  if (!image) throw new Error('There is not enough memory for the page.');
  return keep(image);
}

/** Spelled out, since the default order of the colours differs between platforms. */
function rgbaLayout({ AlphaType, ColorType }: Studio, { width, height }: Size) {
  return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
}
