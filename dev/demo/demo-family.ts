/** Invented accounts that exist only on the dev server. */
export const DEMO_FAMILY = {
  deviceName: 'Demo family drive',
  ownerUsername: 'demo_owner',
  memberUsernames: ['demo_member', 'demo_grandparent'],
  password: 'demo-password',
};
