// Each export is a task of `MediaWorkerPool`.
export { extractCoverArt, readAudioMetadata } from './audio-tags';
export { renderCaptchaImage } from './captcha-image';
export { readImageMetadata } from './image-metadata';
export { renderImage } from './image-renderer';
export { readPdfPageSizes, renderPdfPage } from './pdf-renderer';
export { prepareTextDocument } from './text-document';
