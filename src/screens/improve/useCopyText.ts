import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function useCopyText(): (text: string) => void {
  const { clipboard, haptics } = useServices();
  const { showToast } = useToast();
  return useAsyncAction(async (text: string) => {
    await clipboard.setText(text);
    haptics.playFeedback('success');
    showToast('Copied');
  }).run;
}
