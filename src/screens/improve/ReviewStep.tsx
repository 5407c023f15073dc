import { useState, type ReactElement } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { PROVIDER_NAMES } from '../../ai/providerMetadata';
import { checkVariables } from '../../ai/variableCheck';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SheetContent } from '../../components/SheetContent';
import { TextField } from '../../components/TextField';
import { getDisplayTitle } from '../../core/promptSummary';
import type { ProviderKind } from '../../core/records';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { ImproveSession } from '../../improve/ImproveSession';
import { getSelectedAttempt } from '../../improve/sessionState';
import { SPACING } from '../../theme/layout';
import { TEXT_VARIANTS } from '../../theme/typography';
import { ChangesView } from './ChangesView';
import { CompareView } from './CompareView';
import { DecisionButtons } from './DecisionButtons';
import { NoticeBanner } from './NoticeBanner';
import { RefineBar } from './RefineBar';
import { ReviewSummary } from './ReviewSummary';
import { SuggestionMenu } from './SuggestionMenu';

const VIEW_OPTIONS = [
  { value: 'compare', label: 'Compare' },
  { value: 'changes', label: 'Changes' },
  { value: 'edit', label: 'Edit' },
] as const;

const SHORT_WINDOW_HEIGHT = 700;

type ReviewView = (typeof VIEW_OPTIONS)[number]['value'];

interface ReviewStepProps {
  title: string;
  session: ImproveSession;
  onImproveAgain(providerKind: ProviderKind): void;
  /** Present in a bulk run, where Review also names the prompt. */
  onSkip?(): void;
  onFinish(): void;
}

export function ReviewStep({
  title,
  session,
  onImproveAgain,
  onSkip,
  onFinish,
}: ReviewStepProps): ReactElement {
  const attempt = useStore(session.store, getSelectedAttempt);
  const promptTitle = useStore(session.store, state => state.prompt.title);
  const [view, setView] = useState<ReviewView>('compare');
  const [isSuggestionFocused, setIsSuggestionFocused] = useState(false);
  // A small phone has about 240 points above the keyboard, so only the focused field's controls stay.
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { hasEditorColumn: isWide } = useWindowLayout();
  const { originalBody, reviewedText, providerKind, model } = attempt;
  const variableCheck = checkVariables(originalBody, reviewedText);
  useAnnouncement('Suggestion ready');

  const footer =
    isKeyboardVisible && view === 'edit' && isSuggestionFocused ? (
      <Button label="Done" size="small" onPress={Keyboard.dismiss} />
    ) : (
      <>
        <NoticeBanner session={session} />
        <View style={[styles.actions, isWide && styles.row]}>
          <View style={isWide && styles.fill}>
            <RefineBar session={session} />
          </View>
          {!isKeyboardVisible && (
            <View style={isWide && styles.fill}>
              <DecisionButtons
                session={session}
                hasWarning={variableCheck.hasWarning}
                onImproveAgain={() => onImproveAgain(providerKind)}
                onFinish={onFinish}
              />
            </View>
          )}
        </View>
      </>
    );

  return (
    <SheetContent
      title={title}
      subtitle={`${PROVIDER_NAMES[providerKind]} · ${model}`}
      action={
        <>
          {onSkip && (
            <Button
              label="Skip"
              variant="muted"
              size="small"
              onPress={onSkip}
            />
          )}
          <SuggestionMenu
            attempt={attempt}
            onTryAgain={() => session.showStep('choose')}
          />
        </>
      }
      footer={footer}
    >
      {/* Scrolls only when large text or a short screen leaves the view less than its minimum height. */}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <View
          style={[
            styles.controls,
            isWide && styles.row,
            isWide && variableCheck.hasWarning && styles.bottomAligned,
            isKeyboardVisible && isShort && styles.hidden,
          ]}
        >
          <View style={[styles.controls, isWide && styles.fill]}>
            {onSkip && (
              <AppText
                variant="rowTitle"
                numberOfLines={1}
                style={styles.promptTitle}
              >
                {getDisplayTitle(promptTitle)}
              </AppText>
            )}
            <ReviewSummary
              key={attempt.id}
              attempt={attempt}
              variableCheck={variableCheck}
              onFix={() => session.fixVariables()}
            />
          </View>
          {!isKeyboardVisible && (
            <View style={isWide && styles.fill}>
              <SegmentedControl
                label="View"
                options={VIEW_OPTIONS}
                value={view}
                onChange={setView}
              />
            </View>
          )}
        </View>
        <View
          key={attempt.id}
          style={[
            styles.view,
            view !== 'changes' && styles.spaced,
            isKeyboardVisible && styles.compact,
          ]}
        >
          <View style={StyleSheet.absoluteFill}>
            {view === 'compare' && (
              <CompareView
                original={originalBody}
                suggestion={reviewedText}
                isComplete
              />
            )}
            {view === 'changes' && (
              <ChangesView
                attempt={attempt}
                variableCheck={variableCheck}
                onDropChanges={(passages, ids) =>
                  session.dropChanges(passages, ids)
                }
              />
            )}
            {view === 'edit' && (
              <TextField
                label="Suggestion"
                isLabelHidden
                multiline
                value={reviewedText}
                onChangeText={text => session.editSuggestion(text)}
                onFocus={() => setIsSuggestionFocused(true)}
                onBlur={() => setIsSuggestionFocused(false)}
                containerStyle={styles.fill}
                boxStyle={styles.fill}
                style={TEXT_VARIANTS.code}
              />
            )}
          </View>
        </View>
      </ScrollView>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  controls: { gap: SPACING.md },
  promptTitle: { paddingHorizontal: SPACING.xs, marginBottom: -SPACING.sm },
  view: { flexGrow: 1, minHeight: 140 },
  spaced: { marginTop: SPACING.md },
  compact: { minHeight: 72 },
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  bottomAligned: { alignItems: 'flex-end' },
  hidden: { display: 'none' },
  fill: { flex: 1 },
});
