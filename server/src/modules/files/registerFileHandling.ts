import type { App } from '../../app';
import { createFileWorker, type FileWorker } from './fileWorker';
import { createUploadReceiver, type ReceiveUpload } from './uploads';

declare module 'fastify' {
  interface FastifyInstance {
    receiveUpload: ReceiveUpload;
    fileWorker: FileWorker;
  }
}

/** All routes share one set of upload limits and one worker. */
export function registerFileHandling(app: App): void {
  app.decorate('receiveUpload', createUploadReceiver());
  app.decorate('fileWorker', createFileWorker(app.dependencies.fileTasksUrl));
  app.addHook('onClose', () => app.fileWorker.terminateThread());
}
