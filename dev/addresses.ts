import type { AppConfig } from '../src/device/DeviceServices';

/** Where the development server and the stand-ins listen. */
export interface DevAddresses extends Pick<
  AppConfig,
  'backendUrl' | 'vendorUrls'
> {
  identityUrl: string;
  mailboxUrl: string;
}
