import ICAL from 'ical.js';

/** Reads a feed as a calendar app would: every meeting, timed by the feed's own VTIMEZONE. */
export async function readFeed(world, url) {
  const reply = await fetch(url.replace(world.settings.PUBLIC_URL, world.url));
  if (!reply.ok) {
    return reply.status;
  }
  const calendar = new ICAL.Component(ICAL.parse(await reply.text()));
  return calendar.getAllSubcomponents('vevent').map(component => {
    const event = new ICAL.Event(component);
    const starts = [];
    const meetings = event.iterator();
    for (let start = meetings.next(); start; start = meetings.next()) {
      starts.push(start.toJSDate().toISOString().slice(0, 16));
    }
    const { uid, summary, location, description } = event;
    return {
      uid,
      summary,
      location,
      description,
      starts,
      minutes: event.duration.toSeconds() / 60,
    };
  });
}
