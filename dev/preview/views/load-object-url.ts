/** Rejects when `cache` does not have `key`, and `request` is null or fails. */
export async function loadObjectUrl(
  cache: Map<string, string>,
  key: string,
  request: { url: string; headers: Record<string, string> } | null,
): Promise<string> {
  const cachedUrl = cache.get(key);
  if (cachedUrl) {
    return cachedUrl;
  }
  const response = request && (await fetch(request.url, { headers: request.headers }));
  if (!response?.ok) {
    throw new Error(`key ${key} is not cached and cannot be fetched`);
  }
  const objectUrl = URL.createObjectURL(await response.blob());
  cache.set(key, objectUrl);
  return objectUrl;
}
