function serializeMultipartBody(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, Blob | string | undefined>)) {
    if (value !== undefined) formData.append(name, value);
  }
  return formData;
}

/**
 * Options for a generated upload function. The generated serializer would send a React Native
 * file part as JSON, and without the header axios labels the body as URL-encoded on a phone.
 */
export const MULTIPART_OPTIONS = {
  bodySerializer: serializeMultipartBody,
  headers: { 'Content-Type': 'multipart/form-data' },
};
