export const credentials = {
  username: 'Username',
  usernameHint: 'Letters a–z, digits and underscores.',
  password: 'Password',
  passwordHint: 'At least {{minimum}} characters.',
};

export const signIn = {
  title: 'Sign in',
  subtitle: 'Use your account on your family’s drive.',
  rejectedTitle: 'You were signed out',
  rejectedText:
    'Your password was changed, or this phone’s access to the drive ended. Sign in again to continue.',
  changeDevice: 'Use another drive',
  deviceCode: 'Device code',
  deviceCodePlaceholder: 'XXXX-XXXX-XXXX-XXXX',
  deviceCodeHint: 'It’s on the drive’s QR label.',
  searching: 'Looking for your drive…',
  deviceFound: 'Found {{name}}.',
  notFoundTitle: 'Can’t find that drive',
  notFoundText: 'Check the code, and that the drive is on. Away from home, scan its QR label.',
  unclaimed: 'This drive isn’t set up yet.',
  setUp: 'Set up',
  findDevice: 'Find my drive',
  captchaImage: 'Picture of the verification code',
  captchaPending: 'A picture appears here once your drive is found.',
  refreshCaptcha: 'Show a new picture',
  answer: 'Verification code',
  answerHint: 'Type the characters in the picture.',
  submit: 'Sign in',
  forgotPassword: 'Forgot your password?',
  forgotPasswordText:
    'To keep your space private, a password can be reset only on the drive itself. Ask whoever looks after the drive to run this command on it:',
  resetCommand: 'npm run cli -- reset-password <username>',
};
