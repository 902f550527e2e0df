export const offer = {
  from: 'from {{date}}',
  until: 'until {{date}}',
  lacks: {
    time: 'No times yet',
    room: 'No room yet',
    teacher: 'No teacher yet',
  },
};
