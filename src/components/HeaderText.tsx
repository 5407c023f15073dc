import type { ReactElement } from 'react';
import { MAX_HEADER_FONT_SCALE } from '../theme/typography';
import { AppText, type AppTextProps } from './AppText';

export function HeaderText(props: AppTextProps): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} {...props} />;
}
