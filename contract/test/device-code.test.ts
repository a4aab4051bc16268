import { expect, it } from 'vitest';
import { deviceCodeSchema, formatDeviceLabel, parseDeviceLabel } from '../src';

const DEVICE_CODE = '01AB-CDEF-GHJK-MNPQ';

it.each(['01abcdefghjkmnpq', ' 01AB CDEF GHJK MNPQ ', 'OlAB–CDEF–GHJK–MNPQ'])(
  'reads the device code %j',
  text => {
    expect(deviceCodeSchema.parse(text)).toBe(DEVICE_CODE);
  },
);

it('rejects a device code of 15 characters', () => {
  expect(deviceCodeSchema.safeParse(DEVICE_CODE.slice(1)).success).toBe(false);
});

it.each([null, 'https://01ab-cdef-ghjk-mnpq.relay.example'])(
  'parses a formatted label with the remoteUrl %s',
  remoteUrl => {
    const label = { deviceCode: DEVICE_CODE, remoteUrl };

    expect(parseDeviceLabel(formatDeviceLabel(label))).toEqual(label);
  },
);

it('does not parse another QR code as a label', () => {
  expect(parseDeviceLabel('https://shop.example/offer')).toBeNull();
});
