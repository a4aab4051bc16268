export const welcome = {
  tagline: 'Your family’s photos and files, on a drive you own.',
  backupTitle: 'Backs up by itself',
  backupText: 'New photos and videos go straight to your drive.',
  privacyTitle: 'A private space for everyone',
  privacyText: 'Share only what you choose, in circles or by link.',
  feeTitle: 'No monthly fee',
  feeText: 'Everything stays at home, and you reach it from anywhere.',
  setUp: 'Set up a new device',
};

export const discovery = {
  title: 'Find your drive',
  subtitle: 'Switch the drive on and connect it to the same network as this phone.',
  searching: 'Looking for drives…',
  freeSpace: '{{size}} free',
  unclaimed: 'Ready to set up',
  claimed: 'Already set up',
  nothingFoundTitle: 'No drive found yet',
  nothingFoundText:
    'Check the drive’s power and network cable, and that this phone is on your home Wi-Fi and not a guest network.',
  permissionDeniedTitle: 'Local network access is off',
  permissionDeniedText: 'Allow Homestow to use the local network in your phone’s settings.',
  searchAgain: 'Search again',
  scanLabel: 'Scan the QR label',
  scanHint: 'Point the camera at the QR label of your drive.',
  notALabel: 'That QR code isn’t the label of a Homestow drive.',
  enterByHand: 'Enter a code or address',
  codeOrAddress: 'Device code or address',
  codeOrAddressHint: 'Both are printed with the drive’s QR label.',
  connect: 'Connect',
};

export const ownerSetup = {
  title: 'Set up your drive',
  subtitle: 'You’ll be its owner, and can add the rest of the family afterwards.',
  deviceName: 'Drive name',
  defaultDeviceName: 'Home drive',
  passwordConfirmation: 'Confirm password',
  submit: 'Finish setup',
};
