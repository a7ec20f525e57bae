export type Identity = {
  email: string;
  fullName: string;
  description: string;
  isEmailVerified: boolean;
};

const STYLES = `
  body { margin: 0; background: #eef2f8; color: #14213d; font: 16px/1.4 system-ui, sans-serif; }
  main { max-width: 420px; margin: 0 auto; padding: 32px 20px; }
  header { display: flex; align-items: center; justify-content: space-between; }
  h1 { margin: 0; font-size: 24px; }
  p, small { color: #4c5870; }
  button { min-height: 48px; border: 0; background: none; color: #1d4ed8; font: inherit; cursor: pointer; }
  .account { display: block; width: 100%; margin-top: 8px; padding: 10px 16px; border: 1px solid #d5dcea;
    border-radius: 12px; background: #fff; color: inherit; text-align: start; }
  .account:hover, .account:active { border-color: #1d4ed8; }
  small { display: block; font-size: 13px; }
`;

function renderAccountButton({ email, fullName, description }: Identity): string {
  return `<button class="account" name="email" value="${email}">
    <strong>${fullName}</strong>
    <small>${email} · ${description}</small>
  </button>`;
}

export function renderLoginPage(identities: Identity[]): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>Company sign-in</title>
      <style>${STYLES}</style>
      <main>
        <form method="post">
          <header><h1>Company sign-in</h1><button name="cancel">Cancel</button></header>
          <p>Choose a test account to continue to Partrun.</p>
          ${identities.map(renderAccountButton).join('')}
        </form>
      </main>
    </html>`;
}
