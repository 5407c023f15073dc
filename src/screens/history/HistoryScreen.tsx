import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useToast } from '../../context/ToastContext';
import { getDisplayTitle } from '../../core/promptSummary';
import {
  listVersions,
  markMergeVersionsSeen,
  type VersionListItem,
} from '../../db/versions';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLibraryQuery } from '../../hooks/useLibraryQuery';
import type { ScreenProps } from '../../navigation/routes';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/layout';
import { VersionRow } from './VersionRow';
import { VersionSheet } from './VersionSheet';

export function HistoryScreen({
  navigation,
  route,
}: ScreenProps<'History'>): ReactElement {
  const { promptId } = route.params;
  const db = useLibraryDatabase();
  const { showError } = useToast();
  const bottomInset = useBottomInset();
  const [selectedVersion, setSelectedVersion] =
    useState<VersionListItem | null>(null);
  const query = useLibraryQuery(['versions'], ['versions', promptId], () =>
    listVersions(db, promptId),
  );
  const versions = query.data;
  const currentVersion = versions?.find(version => version.isCurrent);

  useEffect(() => {
    if (versions?.some(version => version.source === 'merge')) {
      markMergeVersionsSeen(db, promptId).catch(showError);
    }
  }, [db, promptId, versions, showError]);

  function renderContent(): ReactElement {
    if (query.isError) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (!versions) {
      return <SkeletonRows />;
    }
    if (versions.length === 0) {
      return (
        <EmptyState
          icon="time-outline"
          message="This prompt and its versions were deleted"
        >
          <Button
            label="Open library"
            onPress={() => navigation.popTo('Library')}
          />
        </EmptyState>
      );
    }
    return (
      <FlashList
        role="list"
        aria-label="Versions"
        data={versions}
        keyExtractor={version => version.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingTop: SPACING.sm,
          paddingBottom: bottomInset,
        }}
        renderItem={({ item, index }) => (
          <VersionRow
            version={item}
            isFirst={index === 0}
            isLast={index === versions.length - 1}
            onPress={() => setSelectedVersion(item)}
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="History"
        overline={currentVersion && getDisplayTitle(currentVersion.title)}
      />
      <View style={styles.column}>{renderContent()}</View>
      <VersionSheet
        version={selectedVersion}
        onClose={() => setSelectedVersion(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
});
