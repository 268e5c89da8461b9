import { register } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader of tsx or vitest.
register();
const { default: runFileTask } = await import('@chanjang/server/src/fileTasks');

export default runFileTask;
