export const onboarding = {
  title: 'Every price, in your money',
  intro:
    'Point the camera at a tag, menu or receipt. It all runs on this device, offline, with no account.',
  next: 'Next, the app asks for the camera and downloads today’s rates.',
  start: 'Start scanning',
};
