import { userRoom, type Sockets } from './sockets';

export interface Announcement {
  userIds: string[];
  name: string;
  payload: object;
}

/** Tells this process's clients at once, then the other processes, in one message. */
export function announce(
  sockets: Sockets,
  announcements: Announcement[],
): void {
  if (announcements.length > 0) {
    tellOwnClients(sockets, announcements);
    sockets.serverSideEmit('announce', announcements);
  }
}

export function hearOtherProcesses(sockets: Sockets): void {
  sockets.on('announce', (announcements: Announcement[]) =>
    tellOwnClients(sockets, announcements),
  );
}

function tellOwnClients(sockets: Sockets, announcements: Announcement[]): void {
  for (const { userIds, name, payload } of announcements) {
    // Socket.IO takes no rooms to mean everyone.
    if (userIds.length > 0) {
      sockets.local.to(userIds.map(userRoom)).emit(name, payload);
    }
  }
}
