export { common } from './common';
export { ui } from './ui';
