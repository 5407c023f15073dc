import { startProductionPreview } from '../../dev/productionPreview';

export default async function startTestEnvironment() {
  const preview = await startProductionPreview({});
  process.env.E2E_PREVIEW_URL = preview.url;
  return preview.stop;
}
