import type { Needs } from './context';

const TIMEOUT_MS = 10_000;

/** Resolves once the user is no longer in the pool. AWS credentials come from the SDK's usual places. */
export async function deleteCognitoUser(
  { settings, standIn }: Needs<'settings' | 'standIn'>,
  username: string,
): Promise<void> {
  if (standIn) return standIn.deleteUser(username);
  if (!settings.cognito) throw new Error('Cognito is not configured.');
  if (settings.offline) throw new Error('HERITAGE_OFFLINE forbids calling Cognito.');

  const sdk = await import('@aws-sdk/client-cognito-identity-provider');
  const { region, endpoint, userPoolId } = settings.cognito;
  const client = new sdk.CognitoIdentityProviderClient({ region, endpoint, maxAttempts: 1 });
  try {
    await client.send(
      new sdk.AdminDeleteUserCommand({ UserPoolId: userPoolId, Username: username }),
      {
        abortSignal: AbortSignal.timeout(TIMEOUT_MS),
      },
    );
  } catch (error) {
    if (!(error instanceof sdk.UserNotFoundException)) throw error;
  } finally {
    client.destroy();
  }
}
