/** Validates the API_URL setting and returns it without a trailing slash. */
export function parseApiUrl(value: unknown, { allowHttp }: { allowHttp: boolean }): string {
  if (typeof value !== 'string' || !/^https?:\/\/[^\s/?#]+[^\s?#]*$/.test(value)) {
    throw new Error(
      `API_URL must be a URL such as https://api.example.com, received ${JSON.stringify(value)}`,
    );
  }
  if (!allowHttp && !value.startsWith('https://')) {
    throw new Error(`API_URL must use https in a release build, received "${value}"`);
  }
  return value.replace(/\/+$/, '');
}
