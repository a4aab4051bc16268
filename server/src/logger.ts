export { createLogger, type Logger } from '@homestow/runtime';
