import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { File, UploadType } from 'expo-file-system';

import type { UploadFile } from '@/adapters/upload-part';

const FIELD_NAME = 'file';

/**
 * Sends a multipart request whose only part is `file`, streaming it from disk.
 * React Native's own transport builds the whole body in memory on iOS.
 */
export const fileUploadTransport: AxiosAdapter = async (config) => {
  const file: UploadFile = config.data.getAll(FIELD_NAME)[0];
  const url = axios.getUri(config);
  const { Authorization } = config.headers;

  let result;
  try {
    result = await new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: FIELD_NAME,
      mimeType: file.type,
      headers: { Authorization: String(Authorization) },
      signal: config.signal as AbortSignal | undefined,
      onProgress: ({ bytesSent, totalBytes }) =>
        config.onUploadProgress?.({
          loaded: bytesSent,
          total: totalBytes,
          bytes: bytesSent,
          lengthComputable: true,
        }),
    });
  } catch (error) {
    throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
  }

  const response = {
    data: result.body,
    status: result.status,
    statusText: '',
    headers: result.headers,
    config,
  };
  if (config.validateStatus?.(result.status)) return response;
  throw new AxiosError(
    `Upload returned status ${result.status}`,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    null,
    response,
  );
};
