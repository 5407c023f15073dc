// Estimates widths from character counts: measuring each row's text would cost a second layout while scrolling.

interface DetailsLine {
  /** In points, at the default text size. */
  width: number;
  categoryName?: string;
  tagNames: readonly string[];
  timeText: string;
}

const MAX_VISIBLE_TAGS = 3;
const CHARACTER_WIDTH = 6;
/** A badge's padding or the category's icon, with the gap that follows. */
const DECORATION_WIDTH = 20;
/** The "+n" label. */
const REMAINDER_WIDTH = 20;
// An emoji already counts twice, because it is two UTF-16 units long.
const FULL_WIDTH_PATTERN = /[\u2e80-\ud7ff]/g;

function estimateTextWidth(text: string): number {
  const fullWidthCount = text.match(FULL_WIDTH_PATTERN)?.length ?? 0;
  return (text.length + fullWidthCount) * CHARACTER_WIDTH;
}

/** The first tag is always displayed; later ones only if they fit without truncation. */
export function countVisibleTags({
  width,
  categoryName,
  tagNames,
  timeText,
}: DetailsLine): number {
  let usedWidth = estimateTextWidth(timeText) + REMAINDER_WIDTH;
  if (categoryName !== undefined) {
    usedWidth += estimateTextWidth(categoryName) + DECORATION_WIDTH;
  }
  return tagNames.slice(0, MAX_VISIBLE_TAGS).filter((name, index) => {
    usedWidth += estimateTextWidth(name) + DECORATION_WIDTH;
    return index === 0 || usedWidth <= width;
  }).length;
}
