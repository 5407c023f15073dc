// Starts the server on a temporary database, the stand-ins and a production build of the preview.
import { startTemporaryDevServices } from '../../dev/devServices';
import { startProductionPreview } from '../../dev/productionPreview';

export default async function startTestEnvironment() {
  const services = await startTemporaryDevServices();
  const preview = await startProductionPreview(services.addresses);
  process.env.E2E_ADDRESSES = JSON.stringify(services.addresses);
  process.env.E2E_PREVIEW_URL = preview.url;

  return async () => {
    await preview.stop();
    await services.stop();
  };
}
