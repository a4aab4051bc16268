import type {
  ServiceBrowser,
  ServiceBrowserListener,
} from '../../../app/src/domain/adapters/service-browser';

export class FakeServiceBrowser implements ServiceBrowser {
  advertisedUrls: string[] = [];
  isPermissionDenied = false;

  startScan(listener: ServiceBrowserListener): () => void {
    const timer = setTimeout(() => {
      if (this.isPermissionDenied) {
        listener.onPermissionDenied?.();
      } else {
        this.advertisedUrls.forEach(url => listener.onServiceFound(url));
      }
    }, 0);
    return () => clearTimeout(timer);
  }
}
