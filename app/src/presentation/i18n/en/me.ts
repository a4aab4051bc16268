export const me = {
  usedSpace: '{{size}} used',
};

export const usage = {
  used: '{{used}} used',
  usedOfLimit: '{{used}} of {{limit}} used',
  usedWithoutLimit: '{{used}} used · No limit',
  free: '{{size}} free',
};
