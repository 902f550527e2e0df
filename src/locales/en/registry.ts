export const registry = {
  name: 'Name',
  program: 'Program',
  room: 'Room',
  term: 'Term',
  termNamed: 'Term {{name}}',
  rooms: {
    title: 'Rooms',
    add: 'New room',
    search: 'Room name',
    capacity: 'Capacity',
    seats_one: '{{count}} seat',
    seats_other: '{{count}} seats',
    empty: 'Add the rooms in which classes are held.',
    saved: 'Room saved',
  },
};
