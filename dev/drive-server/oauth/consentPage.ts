import { TEST_ACCOUNTS } from '../../testAccounts';

/** The form has no action, so it posts to the page's own URL with the authorization query. */
export function renderConsentPage(): string {
  const accountOptions = TEST_ACCOUNTS.map(
    ({ id, displayName, email }, index) =>
      `<label><input type="radio" name="account_id" value="${id}" ${index === 0 ? 'checked' : ''}>
        ${displayName} (${email})</label>`,
  );
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Choose a test account</title>
  <style>
    body { font: 16px/1.5 system-ui; max-width: 26rem; margin: 2rem auto; padding: 0 1.25rem; }
    h1 { font-size: 1.5rem; }
    label { display: flex; align-items: center; gap: 0.75rem; padding: 0.75rem 0; }
    button { font: inherit; min-height: 3rem; margin: 1rem 0.5rem 0 0; padding: 0 1.5rem; }
  </style>
  <h1>Choose a test account</h1>
  <p>This is Pairfold's local development server. No real account is involved.</p>
  <form method="post">
    ${accountOptions.join('\n')}
    <hr>
    <label><input type="checkbox" name="drive_access" value="true" checked>
      See, edit, create and delete all drive files</label>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Cancel</button>
  </form>
</html>`;
}
