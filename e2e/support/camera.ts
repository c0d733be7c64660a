import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { joinLink } from '@pinweek/contract';
import loadCanvasKit from 'canvaskit-wasm';
import QRCode from 'qrcode';

export type Camera = ReturnType<typeof createCamera>;

const WIDTH = 960;
const HEIGHT = 1280;
const PIXELS = WIDTH * HEIGHT;
const Y4M_HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);

/** Chromium's fake camera plays a video file in a loop. Ours has one frame, rewritten in place. */
export function createCamera() {
  const folder = mkdtempSync(path.join(tmpdir(), 'pinweek-camera-'));
  const video = path.join(folder, 'view.y4m');
  const greyFrame = Buffer.alloc(PIXELS * 1.5, 128);
  const write = (frame: Uint8Array, flag = 'r+') =>
    writeFileSync(video, Buffer.concat([Y4M_HEADER, frame]), { flag });
  write(greyFrame, 'w');

  return {
    flags: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`],
    /** Takes the bytes of a PNG, JPEG or WebP. */
    pointAt: async (picture: Uint8Array) => write(toYuv420(await fitInFrame(picture))),
    cover: () => write(greyFrame),
    remove: () => rmSync(folder, { recursive: true }),
  };
}

export function qrCodeFor(joinCode: string): Promise<Uint8Array> {
  return QRCode.toBuffer(joinLink(joinCode), { width: WIDTH, margin: 16 });
}

/** The whole picture, centred on a dark desk, as RGBA. */
async function fitInFrame(picture: Uint8Array) {
  const kit = await loadCanvasKit();
  const image = kit.MakeImageFromEncoded(picture);
  if (!image) throw new Error('The camera can only be pointed at a PNG, JPEG or WebP.');

  const scale = Math.min(WIDTH / image.width(), HEIGHT / image.height());
  const canvas = kit.MakeSurface(WIDTH, HEIGHT)!.getCanvas();
  canvas.clear(kit.Color(60, 50, 45));
  canvas.translate(WIDTH / 2, HEIGHT / 2);
  canvas.scale(scale, scale);
  canvas.drawImageCubic(image, -image.width() / 2, -image.height() / 2, 1 / 3, 1 / 3);

  return canvas.readPixels(0, 0, {
    width: WIDTH,
    height: HEIGHT,
    colorType: kit.ColorType.RGBA_8888,
    alphaType: kit.AlphaType.Unpremul,
    colorSpace: kit.ColorSpace.SRGB,
  }) as Uint8Array;
}

/** BT.601: a plane of brightness, then two planes of colour with one value for each 2×2 block. */
function toYuv420(rgba: Uint8Array) {
  const frame = new Uint8Array(PIXELS * 1.5);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const pixel = y * WIDTH + x;
      const block = Math.floor(y / 2) * (WIDTH / 2) + Math.floor(x / 2);
      const [r, g, b] = [rgba[pixel * 4]!, rgba[pixel * 4 + 1]!, rgba[pixel * 4 + 2]!];
      frame[pixel] = 16 + 0.257 * r + 0.504 * g + 0.098 * b;
      frame[PIXELS + block] = 128 - 0.148 * r - 0.291 * g + 0.439 * b;
      frame[PIXELS * 1.25 + block] = 128 + 0.439 * r - 0.368 * g - 0.071 * b;
    }
  }
  return frame;
}
