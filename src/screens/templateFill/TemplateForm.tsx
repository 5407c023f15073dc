import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { create } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RoundButton } from '../../components/RoundButton';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { formatCount } from '../../core/formatCount';
import { getDisplayTitle } from '../../core/promptSummary';
import {
  fillTemplate,
  findVariableNames,
  getVariableValue,
  type VariableValues,
} from '../../core/template';
import type { StoredPrompt } from '../../db/prompts';
import { recordPromptUse } from '../../db/quickAccess';
import { getTemplateNotice } from '../../editor/templatePreview';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { PagedItems } from './PagedItems';
import { TemplatePreview } from './TemplatePreview';
import { VariableField } from './VariableField';

export const SCREEN_TITLE = 'Use template';

const FIELDS_PER_PAGE = 50;
const NO_VALUES: VariableValues = new Map();

/** By prompt id. Kept in memory until the app closes, so that leaving the screen loses nothing. */
const useTypedValues = create<Record<string, VariableValues>>(() => ({}));

export function TemplateForm({
  prompt,
}: {
  prompt: StoredPrompt;
}): ReactElement {
  const { id, title, body } = prompt;
  const db = useLibraryDatabase();
  const { clipboard, haptics } = useServices();
  const { showToast } = useToast();
  const values = useTypedValues(valuesById => valuesById[id] ?? NO_VALUES);
  const deferredValues = useDeferredValue(values);
  const [hasCopied, setHasCopied] = useState(false);
  const names = useMemo(() => findVariableNames(body), [body]);
  const notice = useMemo(() => getTemplateNotice(body), [body]);

  function setValues(newValues: VariableValues): void {
    useTypedValues.setState({ [id]: newValues });
  }

  function clearValues(): void {
    setValues(NO_VALUES);
    setHasCopied(false);
    showToast('Values cleared', {
      label: 'Undo',
      onPress: () => setValues(values),
    });
  }

  const copy = useAsyncAction(async () => {
    const blankCount = names.filter(
      name => getVariableValue(values, name) === null,
    ).length;
    await clipboard.setText(fillTemplate(body, values));
    haptics.playFeedback('success');
    showToast(
      blankCount === 0
        ? 'Copied'
        : `Copied with ${formatCount(blankCount, 'blank variable')}`,
    );
    setHasCopied(true);
    await recordPromptUse(db, id);
  });

  return (
    <ScrollScreen
      title={SCREEN_TITLE}
      overline={getDisplayTitle(title)}
      action={
        values.size > 0 && (
          <RoundButton
            label="Clear values"
            icon="backspace-outline"
            onPress={clearValues}
          />
        )
      }
      footer={<Button label="Copy" icon="copy-outline" onPress={copy.run} />}
    >
      {notice !== null && <Banner tone="info" message={notice} />}
      <PagedItems
        items={names}
        pageSize={FIELDS_PER_PAGE}
        moreLabel="Show more variables"
        renderItem={name => (
          <VariableField
            key={name}
            name={name}
            value={values.get(name) ?? ''}
            isBlank={getVariableValue(values, name) === null}
            isWarningEmphasized={hasCopied}
            onChange={value => setValues(new Map(values).set(name, value))}
          />
        )}
      />
      <TemplatePreview body={body} values={deferredValues} />
    </ScrollScreen>
  );
}
