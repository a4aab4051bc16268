export const remoteAccess = {
  title: 'Remote access',
  address: 'Internet address',
  unknown: {
    title: 'Status unknown',
    text: 'Connect to the drive to see whether it can be reached away from home.',
  },
  disabled: {
    title: 'Not set up',
    text: 'Files and links work only on your home network. To use them from anywhere, connect the drive to a relay, as the drive’s manual describes.',
  },
  connecting: {
    title: 'Connecting to the relay…',
    text: 'This takes a few seconds.',
  },
  relay_unreachable: {
    title: 'The drive can’t reach the relay',
    text: 'Check your home’s internet connection, and that the relay is running. The drive keeps trying, and everything still works at home.',
  },
  relay_untrusted: {
    title: 'The relay can’t be trusted',
    text: 'Its certificate is expired or made for another name. Check the relay’s address in the drive’s settings, and the drive’s clock.',
  },
  token_rejected: {
    title: 'The relay refused this drive',
    text: 'The relay’s secret in the drive’s settings isn’t the one that the relay expects. Correct it and restart the drive.',
  },
  certificate_pending: {
    title: 'Securing the connection…',
    text: 'The drive is getting its certificate. This usually takes less than a minute.',
  },
  certificate_failed: {
    title: 'The drive couldn’t get its certificate',
    text: 'Check that the address below leads to the relay, on port 443. The drive tries again by itself.',
  },
  online: {
    title: 'Reachable from anywhere',
    text: 'Files and links work away from home, encrypted all the way to the drive.',
  },
};
