// The entry point of debug builds: the phone's services, with the dev addresses and test logins.
import type { ReactElement } from 'react';
import { AppRegistry, LogBox } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import type { DeviceServices } from '../src/device/DeviceServices';
import { createNativeServices } from '../src/device/native/nativeServices';
import type { DevAddresses } from './addresses';
import { createTestSignIn } from './testSignIn';

// Review's lists have a bounded height inside its scroll view, so they are still virtualized.
LogBox.ignoreLogs(['VirtualizedLists should never be nested']);

// Written by `npm run dev -- ios|android`.
const addresses: DevAddresses = require('./addresses.generated.json');

const services: DeviceServices = {
  ...createNativeServices({
    backendUrl: addresses.backendUrl,
    vendorUrls: addresses.vendorUrls,
    signInMethods: ['apple', 'google', 'email'],
  }),
  platformSignIn: createTestSignIn(addresses.identityUrl),
};

function Root(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
