/** Sends what is due, and returns the text of every SMS so far. */
export async function deliveredTexts(world, withinMinutes = 0) {
  await world.deliverNotices(withinMinutes);
  return (await world.texts()).map(({ text }) => text);
}

export async function deliveredPushes(world, withinMinutes = 0) {
  await world.deliverNotices(withinMinutes);
  return world.pushes();
}

/** Lets ten minutes pass for the queue, and returns the emails that are no sign-in codes. */
export async function noticeEmails(world) {
  await world.deliverNotices(10);
  return (await world.emails()).filter(({ subject }) =>
    subject.startsWith('Molaro:'),
  );
}

/** Sends and forgets the notices that setting a test up has caused. */
export async function forgetNotices(world) {
  await world.deliverNotices();
  Object.assign(world.smsSender, { sent: [], attempts: 0 });
  world.pushSender.sent = [];
}

export function deliveryLog(world, channel) {
  return world.sql(
    'select kind, status, failure from notification_logs where channel = $1 order by sequence',
    [channel],
  );
}
