import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import type { CategoryNode } from '../../core/categoryTree';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

interface BranchToggleProps {
  category: CategoryNode;
  isExpanded: boolean;
  onToggle(): void;
}

const INDENT_PER_LEVEL = 14;

/** The start of a tree row: its indent, then a chevron, or a folder for a category without children. */
export function BranchToggle({
  category,
  isExpanded,
  onToggle,
}: BranchToggleProps): ReactElement {
  return (
    <View
      style={[
        styles.slot,
        { marginLeft: (category.depth - 1) * INDENT_PER_LEVEL },
      ]}
    >
      {category.children.length > 0 ? (
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-forward'}
          iconSize={18}
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${category.name}`}
          onPress={onToggle}
        />
      ) : (
        <Icon name="folder-outline" size={18} color="mutedText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
