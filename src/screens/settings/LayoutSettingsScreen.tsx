import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { DENSITIES } from '../../core/settings';
import { useSetting } from '../../hooks/usePreference';
import { ChoiceRow } from './ChoiceRow';

export function LayoutSettingsScreen(): ReactElement {
  const [density, setDensity] = useSetting('density');

  return (
    <ScrollScreen overline="Settings" title="Layout">
      <Section
        title="List density"
        footnote="Compact fits more prompts on the screen."
      >
        <ChoiceRow
          label="List density"
          values={DENSITIES}
          value={density}
          onChange={setDensity}
        />
      </Section>
    </ScrollScreen>
  );
}
