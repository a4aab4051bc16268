export const crash = {
  title: 'Homestow ran into a problem',
  message: 'The files on your drive aren’t affected. Restart the app to carry on.',
  restart: 'Restart Homestow',
};
