import { inject } from 'vitest';
import { trustRootCertificate } from './loopback-tls';

trustRootCertificate(inject('sharedRelay').rootCertificate);
