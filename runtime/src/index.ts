export * from './environment';
export * from './logger';
export * from './operator-error';
export * from './process-lifecycle';
