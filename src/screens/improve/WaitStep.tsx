import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PROVIDER_NAMES } from '../../ai/providerMetadata';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SheetContent } from '../../components/SheetContent';
import { TapGuard } from '../../components/TapGuard';
import { useTheme } from '../../context/ThemeContext';
import type { ImproveSession } from '../../improve/ImproveSession';
import { getImproveError, getSentOriginal } from '../../improve/sessionState';
import { SPACING } from '../../theme/layout';
import { ButtonRow } from './ButtonRow';
import { CompareView } from './CompareView';
import { NoticeBanner } from './NoticeBanner';
import { useCopyText } from './useCopyText';
import { useThrottledSessionState } from './useThrottledSessionState';

interface WaitStepProps {
  title: string;
  session: ImproveSession;
}

/** The reply as it streams in. If the request fails, what arrived stays here to be copied. */
export function WaitStep({ title, session }: WaitStepProps): ReactElement {
  const { colors } = useTheme();
  const copyText = useCopyText();
  const state = useThrottledSessionState(session);
  const providerName =
    PROVIDER_NAMES[state.request?.choice.providerKind ?? 'builtin'];
  const partialText = getImproveError(state)?.partialText;
  const progressLabel = state.streamedText
    ? 'Writing…'
    : 'Waiting for a reply…';

  return (
    <SheetContent
      title={title}
      subtitle={providerName}
      footer={
        partialText ? (
          <>
            <NoticeBanner session={session} />
            <ButtonRow
              secondary={{
                label: 'Back',
                onPress: () => session.dismissNotice(),
              }}
              primary={{
                label: 'Copy',
                icon: 'copy-outline',
                onPress: () => copyText(partialText),
              }}
            />
          </>
        ) : (
          <TapGuard>
            <Button
              label="Stop"
              icon="stop-circle-outline"
              variant="muted"
              onPress={() => session.stopRequest()}
            />
          </TapGuard>
        )
      }
    >
      <View style={styles.body}>
        <View style={styles.status}>
          {!partialText && (
            <ActivityIndicator aria-hidden color={colors.accent} />
          )}
          <AppText
            aria-live="polite"
            variant="secondary"
            color="mutedText"
            style={styles.statusText}
          >
            {partialText
              ? 'Incomplete, so it can be copied but not accepted'
              : progressLabel}
          </AppText>
        </View>
        <CompareView
          original={getSentOriginal(state)}
          suggestion={partialText ?? state.streamedText}
          isComplete={false}
        />
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  statusText: { flex: 1 },
});
