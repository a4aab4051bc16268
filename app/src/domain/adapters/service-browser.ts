export interface ServiceBrowserListener {
  /** `url` is an unverified `http://<IP address>:<port>`. It can be reported more than once. */
  onServiceFound(url: string): void;
  onPermissionDenied?(): void;
}

/** Finds drives on the LAN by mDNS. */
export interface ServiceBrowser {
  /** Returns the function that stops the scan. */
  startScan(listener: ServiceBrowserListener): () => void;
}
