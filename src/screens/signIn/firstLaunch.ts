import { z } from 'zod';
import type { Preference } from '../../device/preferenceStore';

/** True once the user has signed in or chosen "Use without sync". */
export const FIRST_LAUNCH_COMPLETED_PREFERENCE: Preference<boolean> = {
  key: 'signIn.isFirstLaunchCompleted',
  schema: z.boolean().catch(false),
};
