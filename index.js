// The entry point of release builds. Debug builds load dev/phone.tsx.
import { AppRegistry } from 'react-native';
import { App } from './App';
import { backendUrl, name } from './app.json';
import { VENDOR_URLS } from './src/ai/providerMetadata';
import { createNativeServices } from './src/device/native/nativeServices';
import { getConfiguredIdentityProviders } from './src/device/native/platformSignIn';

const services = createNativeServices({
  backendUrl,
  vendorUrls: VENDOR_URLS,
  signInMethods: [...getConfiguredIdentityProviders(), 'email'],
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
