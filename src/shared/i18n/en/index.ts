export { common } from './common';
export { files } from './files';
export { queue } from './queue';
export { settings } from './settings';
export { signIn } from './signIn';
export { time } from './time';
