import { deleteDatabaseAsync } from 'expo-sqlite';
import type { Storage } from './driver';
import { expoConnections, fileNameOf } from './expoDriver';

const connections = expoConnections((call) => call());

/** True when the web app had to restart because storage filled up. A phone carries on without restarting. */
export const restartedForFullDisk: boolean = false;

export const storage: Storage = {
  ...connections,
  async remove(name) {
    // A phone refuses to delete a file that is missing, and opening one makes it.
    await (await connections.open(name)).close();
    await deleteDatabaseAsync(fileNameOf(name));
  },
};
