import { formatCode } from '@workforce/domain/auth/schemas';
import type { Language } from '@workforce/domain/language';

const texts: Record<Language, { button: string; hint: string }> = {
  es: { button: 'Abrir la app', hint: 'O toca «Tengo un código» en la app y escribe:' },
  en: { button: 'Open the app', hint: 'Or tap "I have a code" in the app and type:' },
};

export function getCodeUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/auth/open?code=${code}`;
}

/**
 * The page at a code's URL. Mail programs, chats and cameras do not link an app's own URL scheme.
 * `code` must have passed its schema, which allows only letters and digits.
 */
export function renderLinkPage(appUrl: string, code: string, language: Language): string {
  return `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<title>Workforce</title>
<style>
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; text-align: center }
  body { max-width: 22rem; margin: 18vh auto; padding: 0 1rem }
  a { display: block; margin: 2rem 0; padding: .8rem; border-radius: 10px; background: #2b5c8a;
      color: #fff; font-weight: 600; text-decoration: none }
  code { font-size: 1.25rem; user-select: all }
</style>
<h1>Workforce</h1>
<a href="${appUrl}?code=${code}">${texts[language].button}</a>
<p>${texts[language].hint}</p>
<code>${formatCode(code)}</code>
</html>`;
}
