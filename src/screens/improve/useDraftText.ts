import { create } from 'zustand';

const useDraftTexts = create<Record<string, string>>(() => ({}));

/** Like useState(''), but the text outlives its field: a step change or closing loses no typing. */
export function useDraftText(key: string): [string, (text: string) => void] {
  return [
    useDraftTexts(drafts => drafts[key] ?? ''),
    text => useDraftTexts.setState({ [key]: text }),
  ];
}
