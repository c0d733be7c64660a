export { common } from './common';
export { settings } from './settings';
export { signIn } from './signIn';
export { time } from './time';
