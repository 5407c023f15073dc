import type { DeviceServices } from '../device/DeviceServices';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<DeviceServices>('ServicesContext');
