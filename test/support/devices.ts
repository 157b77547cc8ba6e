import { randomUUID } from 'node:crypto';
import type { Player } from './player';

/** Saves `deviceToken` to the player's session, as the app does, and returns it. */
export async function registerDevice(
  player: Pick<Player, 'call'>,
  deviceToken: string = randomUUID(),
) {
  await player.call('updateNotificationPref', { deviceToken, devicePlatform: 'ios' });
  return deviceToken;
}
