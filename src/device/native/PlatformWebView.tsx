import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../views';

/** The URL of a page that is loaded from a string. */
const PAGE_URL = 'about:blank';
/** The library opens an unlisted origin in the browser, without onShouldStartLoadWithRequest. */
const ALL_ORIGINS = ['*'];

export function PlatformWebView({
  ref,
  html,
  label,
  style,
  onMessage,
  onProcessTerminated,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message => webViewRef.current?.postMessage(message),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <View style={style}>
      <WebView
        ref={webViewRef}
        accessibilityLabel={label}
        source={source}
        style={styles.transparent}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onContentProcessDidTerminate={onProcessTerminated}
        onRenderProcessGone={onProcessTerminated}
        // The page scrolls its own content.
        scrollEnabled={false}
        overScrollMode="never"
        automaticallyAdjustContentInsets={false}
        // Only Android would apply the system's text size; the caller applies it on both.
        textZoom={100}
        keyboardDisplayRequiresUserAction={false}
        hideKeyboardAccessoryView
      />
    </View>
  );
}

const styles = StyleSheet.create({
  transparent: { backgroundColor: 'transparent' },
});
