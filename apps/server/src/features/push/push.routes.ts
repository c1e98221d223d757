import { addPushDevice, removePushDevice } from '@swapshelf/contracts/notifications';
import type { Platform } from '../../platform/platform.ts';
import type { PushService } from './push.service.ts';

export function pushRoutes({ api }: Platform, push: PushService) {
  api.route(addPushDevice, ({ viewer, body }) => push.addDevice(viewer.id, body.token));
  api.route(removePushDevice, ({ body }) => push.removeDevice(body.token));
}
