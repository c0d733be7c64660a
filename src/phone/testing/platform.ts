import { Platform } from 'react-native';

/** Tests of what only one platform does. The other preset leaves them out. */
export function describeOn(platform, tests) {
  if (Platform.OS === platform) describe(`on ${platform}`, tests);
}

export const nativeError = (code) => Object.assign(new Error('The call was rejected.'), { code });
