export const me = {
  usedSpace: '{{size}} used',
};
