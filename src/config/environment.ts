const apiUrl = process.env.EXPO_PUBLIC_API_URL;

if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set; it must be the base URL of the API server.');
}

/** The API server's base URL, without a trailing slash. */
export const API_URL = apiUrl.replace(/\/+$/, '');
