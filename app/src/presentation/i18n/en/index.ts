export { backup } from './backup';
export { circles } from './circles';
export { common, connection, scanner, tabs } from './common';
export { errors } from './errors';
export { files } from './files';
export { me } from './me';
export { photos } from './photos';
export { discovery, ownerSetup, welcome } from './setup';
export { validation } from './validation';
