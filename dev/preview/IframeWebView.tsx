import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../src/device/views';

// Provides the object that react-native-webview injects, and forwards Escape as the back button.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };
  addEventListener('keydown', event => {
    if (event.key === 'Escape' && !event.defaultPrevented) {
      parent.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' }));
    }
  });
</script>`;

const IFRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function IframeWebView({
  ref,
  html,
  label,
  style,
  onMessage,
}: WebViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const documentHtml = useMemo(
    () => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`),
    [html],
  );

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        iframeRef.current?.contentWindow?.postMessage(message, '*'),
      requestFocus: () => iframeRef.current?.focus(),
    }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === iframeRef.current?.contentWindow) {
      onMessage(event.data);
    }
  });

  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <View style={style}>
      <iframe
        ref={iframeRef}
        title={label}
        srcDoc={documentHtml}
        style={IFRAME_STYLE}
      />
    </View>
  );
}
