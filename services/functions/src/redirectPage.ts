import { darkTheme, lightTheme, type Theme } from '@pairfold/theme';

const PAGE_TEXTS = {
  en: {
    prompt: 'Go back to the app to continue.',
    link: 'Open Pairfold',
    invalid: 'This sign-in link is incomplete. Close this page and choose your account again.',
  },
  es: {
    prompt: 'Vuelve a la aplicación para continuar.',
    link: 'Abrir Pairfold',
    invalid:
      'Este enlace de inicio de sesión está incompleto. Cierra esta página y vuelve a elegir tu cuenta.',
  },
  zh: {
    prompt: '请返回应用以继续。',
    link: '打开 Pairfold',
    invalid: '此登录链接不完整。请关闭此页面，然后重新选择账号。',
  },
};

export type PageLanguage = keyof typeof PAGE_TEXTS;

export const PAGE_LANGUAGES = Object.keys(PAGE_TEXTS);

function renderThemeRules({ canvasGradient, colors }: Theme): string {
  return `body { background: ${canvasGradient[1]}; color: ${colors.textPrimary}; }
    p { color: ${colors.textSecondary}; }
    a { background: ${colors.primary}; color: ${colors.onPrimary}; }`;
}

/**
 * Renders a page that opens `appUrl`, or an error when it is null. The page also has a link,
 * because Chrome can block an app launch that no tap caused.
 *
 * @param appUrl Must have a percent-encoded query, which leaves `&` as its only HTML metacharacter.
 */
export function renderRedirectPage(appUrl: string | null, language: PageLanguage): string {
  const texts = PAGE_TEXTS[language];
  const escapedUrl = appUrl?.replaceAll('&', '&amp;');
  const content = escapedUrl
    ? `<p>${texts.prompt}</p><a href="${escapedUrl}">${texts.link}</a>`
    : `<p>${texts.invalid}</p>`;
  return `<!doctype html>
<html lang="${language}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${escapedUrl ? `<meta http-equiv="refresh" content="0; url=${escapedUrl}">` : ''}
  <title>Pairfold</title>
  <style>
    body { font: 16px/1.5 system-ui, sans-serif; text-align: center; }
    main { max-width: 22rem; margin: 30vh auto 0; padding: 0 12px; }
    h1 { font-size: 26px; margin: 0; }
    p { margin: 8px 0 24px; }
    a { display: block; padding: 14px; border-radius: 14px; font-weight: 600; text-decoration: none; }
    ${renderThemeRules(lightTheme)}
    @media (prefers-color-scheme: dark) { ${renderThemeRules(darkTheme)} }
  </style>
  <main><h1>Pairfold</h1>${content}</main>
</html>`;
}
