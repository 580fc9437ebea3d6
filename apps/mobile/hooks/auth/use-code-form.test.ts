import { CallableError } from '@crosspaws/domain/core/errors';
import { act, renderHook } from '@testing-library/react-native';
import { setPasswordWithCode, signInWithCode } from '../../lib/auth/code-auth';
import { useCodeForm } from './use-code-form';

jest.mock('../../lib/auth/code-auth', () => ({
  signInWithCode: jest.fn(),
  setPasswordWithCode: jest.fn(),
}));
jest.mock('../core/use-services', () => ({ useServices: () => ({ firebase: {} }) }));

async function enterCode(setsPassword = false) {
  const onSignedIn = jest.fn();
  const { result } = renderHook(() =>
    useCodeForm({ email: 'ana@example.com', setsPassword, onSignedIn }),
  );
  await act(() => result.current.changeDigits('123456'));
  return { result, onSignedIn };
}

beforeEach(() => jest.clearAllMocks());

test('the sixth digit signs in', async () => {
  const { onSignedIn } = await enterCode();

  expect(onSignedIn).toHaveBeenCalledTimes(1);
});

test('password-required adds the password field without clearing the code', async () => {
  jest.mocked(signInWithCode).mockRejectedValueOnce(new CallableError('password-required'));

  const { result } = await enterCode();

  expect(result.current).toMatchObject({ hasPasswordField: true, digits: '123456' });
});

test('an empty new password is not submitted', async () => {
  const { result } = await enterCode(true);

  await act(() => result.current.submitForm());

  expect(setPasswordWithCode).not.toHaveBeenCalled();
});
