import { localPush } from './localPush';
import { notifier } from './notifier';
import type { PushService } from './PushService';

export const push: PushService = localPush(notifier);
