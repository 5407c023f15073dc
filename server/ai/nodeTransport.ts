import axios from 'axios';
import type { Readable } from 'node:stream';
import type { StreamTransport } from '../../src/ai/StreamTransport';

export const nodeTransport: StreamTransport = async (request, onChunk) => {
  const response = await axios.request<Readable>({
    ...request,
    method: 'POST',
    responseType: 'stream',
    validateStatus: null,
    // A redirect would carry the API key to another address.
    maxRedirects: 0,
  });
  for await (const chunk of response.data.setEncoding('utf8')) {
    onChunk(chunk);
  }
  return response.status;
};
