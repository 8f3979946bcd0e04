import type { ReactElement } from 'react';

import { TEST_ACCOUNTS } from '../../../testAccounts';

/** Closes its `<dialog>` with the account's ID as `returnValue`, or an empty one for Cancel. */
export function AccountChooser(): ReactElement {
  return (
    <form method="dialog">
      <strong>Choose a test account</strong>
      {TEST_ACCOUNTS.map(({ id, displayName, email }) => (
        <button key={id} value={id}>
          {displayName} ({email})
        </button>
      ))}
      <label>
        <input type="checkbox" defaultChecked /> Allow access to the drive
      </label>
      <button value="">Cancel</button>
    </form>
  );
}
