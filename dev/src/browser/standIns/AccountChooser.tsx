import type { ReactElement } from 'react';
import { SOCIAL_ACCOUNTS, useConsentRequest } from './socialSignIn';

/** Stands in for the identity provider's consent page. */
export function AccountChooser(): ReactElement | null {
  const request = useConsentRequest();
  if (!request) return null;
  const { name, email } = SOCIAL_ACCOUNTS[request.provider];

  return (
    <dialog
      className="account-chooser"
      aria-label="Choose an account"
      ref={(dialog) => dialog?.showModal()}
      onClose={() => request.resolve(false)}
    >
      <h2>{request.provider}</h2>
      <p>{email}</p>
      <button onClick={() => request.resolve(true)}>Continue as {name}</button>
      <button onClick={() => request.resolve(false)}>Cancel</button>
    </dialog>
  );
}
