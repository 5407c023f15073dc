// The transport over React Native's own XMLHttpRequest, with only the native module replaced.
const mockNetworking = {};
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: mockNetworking,
}));

// axios detects XMLHttpRequest when it loads.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { xhrTransport } = require('../../src/api/xhrTransport');

const REQUEST_ID = 1;

async function startRequest(status = 200) {
  const listeners = {};
  const chunks = [];
  const controller = new AbortController();
  mockNetworking.abortRequest = jest.fn();
  mockNetworking.addListener = (name, listener) => {
    listeners[name] = listener;
    return { remove() {} };
  };
  const requestSent = new Promise(resolve => {
    mockNetworking.sendRequest = (...args) =>
      resolve(
        args.find(argument => typeof argument === 'function')(REQUEST_ID),
      );
  });

  const result = xhrTransport(
    {
      url: 'https://vendor.test',
      headers: {},
      data: {},
      signal: controller.signal,
    },
    chunk => chunks.push(chunk),
  );
  await requestSent;
  listeners.didReceiveNetworkResponse([REQUEST_ID, status, {}]);

  return {
    result,
    chunks,
    controller,
    receiveText: text =>
      listeners.didReceiveNetworkIncrementalData([REQUEST_ID, text, 1, -1]),
    completeResponse: error =>
      listeners.didCompleteNetworkResponse([REQUEST_ID, error]),
  };
}

test('emits text before the response ends', async () => {
  const { chunks, receiveText } = await startRequest();
  receiveText('One');
  expect(chunks).toEqual(['One']);
});

test.each([200, 429])(
  'emits each character of a %d response once',
  async status => {
    const { result, chunks, receiveText, completeResponse } =
      await startRequest(status);
    ['One', ' two', ' three'].forEach(receiveText);
    completeResponse();

    expect(await result).toBe(status);
    expect(chunks.join('')).toBe('One two three');
  },
);

test('does not emit the native error message that replaces the text', async () => {
  const { result, chunks, receiveText, completeResponse } =
    await startRequest();
  ['One', ' two'].forEach(receiveText);
  completeResponse('The network connection was lost.');

  await expect(result).rejects.toThrow();
  expect(chunks.join('')).toMatch(/^One( two)?$/);
});

test('aborting the signal aborts the native request', async () => {
  const { result, controller, receiveText } = await startRequest();
  ['One', ' two'].forEach(receiveText);
  controller.abort();

  await expect(result).rejects.toThrow();
  expect(mockNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
