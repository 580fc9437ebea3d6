import type { Language } from '@crosspaws/domain/account/settings';

export function formatCodeMail(
  language: Language,
  code: string,
): { subject: string; text: string } {
  switch (language) {
    case 'en':
      return {
        subject: 'Your Crosspaws sign-in code',
        text:
          `Your Crosspaws code is ${code}.\n\n` +
          'It works once, for 10 minutes. Nobody from Crosspaws will ever ask you for it.\n\n' +
          "If you didn't ask for a code, you can ignore this email.",
      };
    case 'es':
      return {
        subject: 'Tu código de acceso a Crosspaws',
        text:
          `Tu código de Crosspaws es ${code}.\n\n` +
          'Sirve una sola vez, durante 10 minutos. Nadie de Crosspaws te lo pedirá nunca.\n\n' +
          'Si no pediste un código, puedes ignorar este correo.',
      };
  }
}
