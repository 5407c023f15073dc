import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { VariableSpans } from '../../components/VariableSpans';
import {
  AUTO_SAVE_SECONDS_RANGE,
  FONT_FAMILIES,
  FONT_SIZE_RANGE,
  LINE_SPACING_RANGE,
} from '../../core/settings';
import { useSetting } from '../../hooks/usePreference';
import { SPACING } from '../../theme/layout';
import { BUNDLED_FONTS } from '../../theme/typography';
import { ChoiceRow } from './ChoiceRow';
import { StepperRow } from './StepperRow';

export function EditorSettingsScreen(): ReactElement {
  const [fontFamily, setFontFamily] = useSetting('fontFamily');
  const [fontSize, setFontSize] = useSetting('fontSize');
  const [lineSpacing, setLineSpacing] = useSetting('lineSpacing');
  const [autoSaveSeconds, setAutoSaveSeconds] = useSetting('autoSaveSeconds');
  const previewFont = {
    fontFamily: BUNDLED_FONTS[fontFamily],
    fontSize,
    lineHeight: fontSize * lineSpacing,
  };

  return (
    <ScrollScreen overline="Settings" title="Editor">
      <Section
        title="Saving"
        footnote="A version is saved once you stop typing for this long."
      >
        <StepperRow
          label="Auto-save interval"
          value={autoSaveSeconds}
          valueText={`${autoSaveSeconds} s`}
          range={AUTO_SAVE_SECONDS_RANGE}
          onChange={setAutoSaveSeconds}
        />
      </Section>
      <Section title="Text">
        <ChoiceRow
          label="Font"
          values={FONT_FAMILIES}
          value={fontFamily}
          onChange={setFontFamily}
        />
        <StepperRow
          label="Font size"
          value={fontSize}
          valueText={String(fontSize)}
          range={FONT_SIZE_RANGE}
          onChange={setFontSize}
        />
        <StepperRow
          label="Line spacing"
          value={lineSpacing}
          valueText={lineSpacing.toFixed(1)}
          range={LINE_SPACING_RANGE}
          step={0.1}
          onChange={setLineSpacing}
        />
      </Section>
      {/* Last, so that its changing height moves no control from under the thumb. */}
      <Section title="Preview">
        <AppText style={[styles.preview, previewFont]}>
          <VariableSpans text="Write a short, friendly email that introduces {{product}} and ends with one clear next step." />
        </AppText>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ preview: { padding: SPACING.lg } });
