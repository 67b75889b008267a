import type { Language } from '@wantaem/domain';
import { CODE_TTL_MINUTES } from './verification-codes.service.ts';

interface CodeMessages {
  /** Fits one SMS segment: 160 GSM characters, or 70 in Chinese. */
  formatSms: (code: string) => string;
  resetSubject: string;
  formatResetEmail: (code: string) => string;
}

export const CODE_MESSAGES: Record<Language, CodeMessages> = {
  en: {
    formatSms: (code) =>
      `${code} is your Wantaem code. It works for ${CODE_TTL_MINUTES} minutes. Do not share it with anyone.`,
    resetSubject: 'Reset your Wantaem password',
    formatResetEmail: (code) =>
      `Enter the code ${code} in the Wantaem app to choose a new password. It works for ${CODE_TTL_MINUTES} minutes.\n\nIf you did not ask for it, ignore this email. Your password stays the same.`,
  },
  bi: {
    formatSms: (code) =>
      `${code} hem i kod blong yu long Wantaem. Hem i wok blong ${CODE_TTL_MINUTES} minit. Yu no givim long eni narafala man.`,
    resetSubject: 'Jenisim paswod blong yu long Wantaem',
    formatResetEmail: (code) =>
      `Putum kod ${code} long Wantaem blong jusum wan niufala paswod. Hem i wok blong ${CODE_TTL_MINUTES} minit.\n\nSapos yu no askem kod ia, yu no nid blong mekem wan samting. Paswod blong yu i stap semak.`,
  },
  fr: {
    formatSms: (code) =>
      `${code} est votre code Wantaem. Il est valable ${CODE_TTL_MINUTES} minutes. Ne le communiquez à personne.`,
    resetSubject: 'Réinitialisez votre mot de passe Wantaem',
    formatResetEmail: (code) =>
      `Saisissez le code ${code} dans l’application Wantaem pour choisir un nouveau mot de passe. Il est valable ${CODE_TTL_MINUTES} minutes.\n\nSi vous ne l’avez pas demandé, ignorez cet e-mail. Votre mot de passe reste inchangé.`,
  },
  zh: {
    formatSms: (code) =>
      `【Wantaem】您的验证码是 ${code}，${CODE_TTL_MINUTES} 分钟内有效。请勿告诉他人。`,
    resetSubject: '重置您的 Wantaem 密码',
    formatResetEmail: (code) =>
      `请在 Wantaem 应用中输入验证码 ${code} 以设置新密码，${CODE_TTL_MINUTES} 分钟内有效。\n\n如非本人操作，请忽略此邮件，您的密码不会改变。`,
  },
};
