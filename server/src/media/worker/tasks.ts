/** The entry module of a media worker process. Each export is a task of `MediaWorkerPool`. */
export { readImageMetadata } from './image-metadata';
export { renderImage } from './image-renderer';
