/**
 * React Native itself compresses a text body under `Content-Encoding: gzip`, off the JavaScript
 * thread. Bytes would not do: Android drops that header from any other kind of body.
 */
export async function toGzipBody(text: string): Promise<string | ArrayBuffer> {
  return text;
}
