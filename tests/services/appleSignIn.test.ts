import { signInAsync } from 'expo-apple-authentication';

import { appleSignIn } from '@/services/appleSignIn';

jest.mock('expo-apple-authentication', () => ({ AppleAuthenticationScope: {}, signInAsync: jest.fn() }));

it('gives Apple the SHA-256 digest of the nonce that it returns', async () => {
  (signInAsync as jest.Mock).mockResolvedValue({ identityToken: 'jwt', fullName: null });

  const credential = await appleSignIn.signIn();

  expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: `SHA-256(${credential?.nonce})` }));
});

it('returns null when the user cancels', async () => {
  (signInAsync as jest.Mock).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await appleSignIn.signIn()).toBeNull();
});

it('rejects when Apple fails', async () => {
  (signInAsync as jest.Mock).mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(appleSignIn.signIn()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
