export const home = {
  title: 'Home',
  viewAs: 'View as',
  quickActions: 'Quick actions',
  incomplete: 'Something did not load. More may be waiting for you.',
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  nothingHint:
    'Your records will show here. If you study or work at the university, ask the registrar for your role.',
  checkProfile: 'See my profile',
  goHome: 'Go to Home',
  noAccess: 'This is not available to you',
  noAccessHint:
    'The link may be out of date, or meant for a role that you do not have.',
  crashed: 'This screen stopped working',
  crashedHint: 'What you had saved is safe. Try again, or go back.',
};
