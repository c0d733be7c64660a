export { board } from './board';
export { common } from './common';
export { files } from './files';
export { notice } from './notice';
export { queue } from './queue';
export { settings } from './settings';
export { signIn } from './signIn';
export { time } from './time';
