// The entry point of debug builds: the phone's services, with the dev addresses and test logins.
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import type { DeviceServices } from '../src/device/DeviceServices';
import { createNativeServices } from '../src/device/native/nativeServices';
import type { DevAddresses } from './addresses';
import { createTestSignIn } from './testSignIn';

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
