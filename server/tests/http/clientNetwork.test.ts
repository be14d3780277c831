import { expect, it } from 'vitest';
import { getClientNetwork } from '../../src/http/clientNetwork.ts';

it.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff:ffff:ffff:ffff', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['203.0.113.7', '::ffff:203.0.113.7', true],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.8', false],
  ['not an address', 'undefined', true],
])('counts %s and %s as one client: %s', (firstAddress, secondAddress, isSameClient) => {
  expect(getClientNetwork(firstAddress) === getClientNetwork(secondAddress)).toBe(isSameClient);
});
