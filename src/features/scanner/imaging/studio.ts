import type * as ReactNativeSkia from '@shopify/react-native-skia';

/** Skia is handed in, because the benchmark runs this same code on its build for Node. */
export type Engine = Pick<
  typeof ReactNativeSkia,
  | 'Skia'
  | 'AlphaType'
  | 'BlendMode'
  | 'ColorType'
  | 'FilterMode'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'TileMode'
>;

type SkiaObject = { dispose(): void };

/** Skia for the length of one job. Whatever passes through `keep` is freed when the job ends. */
export type Studio = Engine & { keep: <T extends SkiaObject>(object: T) => T };

/** The garbage collector frees Skia's memory too late: a few photos would exhaust a phone's. */
export function inStudio<T>(engine: Engine, job: (studio: Studio) => T): T {
  const kept: SkiaObject[] = [];
  const keep: Studio['keep'] = (object) => {
    kept.push(object);
    return object;
  };
  try {
    return job({ ...engine, keep });
  } finally {
    for (const object of kept.reverse()) object.dispose();
  }
}
