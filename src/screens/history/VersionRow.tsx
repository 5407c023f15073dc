import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSlice } from '../../components/CardSlice';
import { HighlightPressable } from '../../components/HighlightPressable';
import { Icon, type IconName } from '../../components/Icon';
import { createStylesHook } from '../../context/ThemeContext';
import { formatDateTime } from '../../core/formatTime';
import type { VersionSource } from '../../core/records';
import type { VersionListItem } from '../../db/versions';
import { RADIUS, SPACING } from '../../theme/layout';
import { formatVersionOrigin } from './formatVersionOrigin';

const SOURCE_ICONS: Record<VersionSource, IconName> = {
  edit: 'create-outline',
  ai: 'sparkles-outline',
  restore: 'refresh-outline',
  import: 'download-outline',
  merge: 'git-merge-outline',
};

interface VersionRowProps {
  version: VersionListItem;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
}

/** The rows of the virtualized list join into one card. */
export function VersionRow({
  version,
  isFirst,
  isLast,
  onPress,
}: VersionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <CardSlice
      role="listitem"
      isFirst={isFirst}
      isLast={isLast}
      style={styles.card}
    >
      <HighlightPressable onPress={onPress} style={styles.row}>
        <Icon
          name={SOURCE_ICONS[version.source]}
          color={version.source === 'merge' ? 'accent' : 'mutedText'}
        />
        <View style={styles.labels}>
          <AppText variant="rowTitle">
            {formatDateTime(version.createdAt)}
          </AppText>
          <AppText variant="secondary" color="mutedText" numberOfLines={2}>
            {formatVersionOrigin(version)}
          </AppText>
          {version.source === 'merge' && (
            <AppText variant="caption" color="accent">
              Kept when two edits overlapped
            </AppText>
          )}
        </View>
        {version.isCurrent ? (
          <View style={styles.badge}>
            <AppText variant="captionStrong" color="mutedText">
              Current
            </AppText>
          </View>
        ) : (
          <Icon name="chevron-forward" size={18} color="mutedText" />
        )}
      </HighlightPressable>
      {!isLast && <View style={styles.separator} />}
    </CardSlice>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { marginHorizontal: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mutedSurface,
  },
  separator: {
    height: 1,
    marginLeft: SPACING.lg,
    backgroundColor: colors.border,
  },
}));
