import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { useEditor, usePageStatus } from '../../context/EditorContext';
import { useSettingValue } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { formatNumber } from '../../core/formatCount';
import { MAX_BODY_LENGTH } from '../../core/limits';
import { UserFacingError } from '../../core/UserFacingError';
import type { WebViewHandle } from '../../device/views';
import type { PageEvent } from '../../editor/messages';

const BODY_LIMIT_MESSAGE = `That text wasn’t added. A prompt can have at most ${formatNumber(MAX_BODY_LENGTH)} characters.`;

async function loadPageHtml(): Promise<string> {
  return (await import('../../editor/editorPage.generated')).EDITOR_PAGE_HTML;
}

function useAppearanceEffect(): void {
  const { bridge } = useEditor();
  const { scheme, colors } = useTheme();
  const fontFamily = useSettingValue('fontFamily');
  const fontSize =
    useSettingValue('fontSize') * useWindowDimensions().fontScale;
  const lineSpacing = useSettingValue('lineSpacing');

  useEffect(() => {
    bridge.setAppearance({ scheme, colors, fontFamily, fontSize, lineSpacing });
  }, [bridge, scheme, colors, fontFamily, fontSize, lineSpacing]);
}

/** The web view that edits the active tab's body. */
export function BodyEditor(): ReactElement {
  const { WebView } = useServices().views;
  const { session, bridge, sheetStore } = useEditor();
  const { showError } = useToast();
  const isLoaded = usePageStatus(status => status !== null);
  const [terminationCount, setTerminationCount] = useState(0);
  const attachPage = useCallback(
    (page: WebViewHandle) => bridge.attachPage(page),
    [bridge],
  );
  const {
    data: html,
    error,
    refetch,
  } = useQuery({
    queryKey: ['editorPage'],
    queryFn: loadPageHtml,
    gcTime: Infinity,
  });
  useAppearanceEffect();

  function handlePageEvent(event: PageEvent): void {
    switch (event) {
      case 'findShortcut':
        sheetStore.setState('find');
        break;
      case 'saveShortcut':
        session.saveAll().catch(showError);
        break;
      case 'bodyLimitExceeded':
        showError(new UserFacingError(BODY_LIMIT_MESSAGE));
        break;
    }
  }

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    // A web view is white until its page has the theme.
    <View style={[styles.fill, !isLoaded && styles.transparent]}>
      {html !== undefined && (
        <WebView
          key={terminationCount}
          ref={attachPage}
          html={html}
          label="Prompt editor"
          onMessage={message => bridge.handleMessage(message, handlePageEvent)}
          onProcessTerminated={() => setTerminationCount(count => count + 1)}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  transparent: { opacity: 0 },
});
