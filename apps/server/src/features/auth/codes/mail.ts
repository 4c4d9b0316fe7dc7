import {
  codeLifetimeHours,
  formatCode,
  type MailedCodePurpose,
} from '@workforce/domain/auth/schemas';
import type { Language } from '@workforce/domain/language';
import type { Services } from '../../../services';
import { getCodeUrl } from './linkPage';

interface CodeMail {
  email: string;
  language: Language;
  purpose: MailedCodePurpose;
  code: string;
  companyName?: string;
}

const subjects: Record<Language, Record<MailedCodePurpose, (mail: CodeMail) => string>> = {
  es: {
    signUp: () => 'Crea tu cuenta de Workforce',
    invitation: ({ companyName }) => `${companyName} te invita a Workforce`,
    passwordReset: () => 'Elige una nueva contraseña para tu cuenta de Workforce',
  },
  en: {
    signUp: () => 'Create your Workforce account',
    invitation: ({ companyName }) => `${companyName} invites you to Workforce`,
    passwordReset: () => 'Choose a new password for your Workforce account',
  },
};

const paragraphs: Record<Language, (link: string, code: string, hours: number) => string[]> = {
  es: (link, code, hours) => [
    `Abre este enlace en tu teléfono:\n${link}`,
    `O toca «Tengo un código» en la app y escribe:\n${code}`,
    `Sirve una sola vez y vence en ${hours} horas. Si no esperabas este correo, ignóralo.`,
  ],
  en: (link, code, hours) => [
    `Open this link on your phone:\n${link}`,
    `Or tap "I have a code" in the app and type:\n${code}`,
    `It works once and expires in ${hours} hours. If you did not expect this e-mail, ignore it.`,
  ],
};

/** Plain text only, so a company's name cannot become markup. */
export function sendCodeMail(services: Services, mail: CodeMail): Promise<void> {
  const { email, language, purpose, code } = mail;
  const subject = subjects[language][purpose](mail);
  const link = getCodeUrl(services.publicUrl, code);
  const body = paragraphs[language](link, formatCode(code), codeLifetimeHours[purpose]);
  return services.mailer.sendMail({
    to: email,
    subject,
    text: [`${subject}.`, ...body].join('\n\n'),
  });
}
