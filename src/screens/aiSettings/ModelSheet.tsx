import type { UseQueryResult } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DEFAULT_MODELS, PROVIDER_NAMES } from '../../ai/providerMetadata';
import { Banner } from '../../components/Banner';
import { SectionRow } from '../../components/SectionRow';
import { Sheet, type SheetVisibilityProps } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { SkeletonRows } from '../../components/SkeletonRows';
import { TextField } from '../../components/TextField';
import type { VendorKind } from '../../core/records';
import { foldText, parseSearchTerms } from '../../core/searchText';
import { getUserMessage } from '../../core/UserFacingError';
import { isValidModelId } from '../../improve/providerConfig';
import { SPACING } from '../../theme/layout';

interface ModelPickerProps {
  kind: VendorKind;
  /** Null without a key, when the vendor's list cannot be requested. */
  models: UseQueryResult<string[]> | null;
  selectedModel: string;
  onSelect(modelId: string): void;
}

export function ModelSheet({
  isOpen,
  onClose,
  ...pickerProps
}: SheetVisibilityProps & ModelPickerProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} height="tall">
      <ModelPicker {...pickerProps} />
    </Sheet>
  );
}

function ModelPicker({
  kind,
  models,
  selectedModel,
  onSelect,
}: ModelPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const defaultModel = DEFAULT_MODELS[kind];
  const modelIds = uniq([selectedModel, ...(models?.data ?? [defaultModel])]);
  const searchTerms = parseSearchTerms(search);
  const matchingIds = modelIds.filter(id =>
    searchTerms.every(term => foldText(id).includes(term)),
  );
  const typedId = search.trim();
  const isCustomId = isValidModelId(typedId) && !modelIds.includes(typedId);

  return (
    <SheetContent title="Model" subtitle={PROVIDER_NAMES[kind]}>
      <View style={styles.header}>
        <TextField
          label="Find or enter a model"
          isLabelHidden
          icon="search"
          value={search}
          onChangeText={setSearch}
          error={
            matchingIds.length === 0 && !isCustomId
              ? `No model matches. A model’s name looks like ${defaultModel}.`
              : null
          }
          autoCapitalize="none"
          autoCorrect={false}
        />
        {!models && (
          <Banner tone="info" message="Save a key to see all the models." />
        )}
        {models?.isError && (
          <Banner
            tone="danger"
            message={getUserMessage(models.error)}
            action={{ label: 'Retry', onPress: models.refetch }}
          />
        )}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        <View role="radiogroup" aria-label="Models">
          {matchingIds.map(id => (
            <SectionRow
              key={id}
              label={id}
              detail={id === defaultModel ? 'Default' : undefined}
              isSelected={id === selectedModel}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
        {isCustomId && (
          <SectionRow
            label={`Use “${typedId}”`}
            icon="add"
            color="accent"
            onPress={() => onSelect(typedId)}
          />
        )}
        {models?.isPending && <SkeletonRows />}
      </ScrollView>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  list: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
