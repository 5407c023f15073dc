import axios from 'axios';
import type { StreamTransport } from '../ai/StreamTransport';

/** React Native has no streaming fetch; XMLHttpRequest exposes the cumulative response text. */
export const xhrTransport: StreamTransport = async (request, onChunk) => {
  let offset = 0;

  function emitNewText(responseText: string): void {
    if (responseText.length > offset) {
      const chunk = responseText.slice(offset);
      offset = responseText.length;
      onChunk(chunk);
    }
  }

  const response = await axios.request<string>({
    ...request,
    method: 'POST',
    responseType: 'text',
    validateStatus: null,
    withCredentials: false,
    onDownloadProgress({ event }) {
      const xhr: XMLHttpRequest = event.target;
      // After a failure, React Native replaces responseText with the native error message.
      if (xhr.readyState === xhr.LOADING) {
        emitNewText(xhr.responseText);
      }
    },
  });
  emitNewText(response.data);
  return response.status;
};
