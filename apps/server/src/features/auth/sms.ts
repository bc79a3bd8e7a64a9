import type { Language } from '@makerspace/domain/people';

import type { Config } from '../../platform/config';
import type { Context } from '../../platform/context';
import { sendSms, SmsRefusal } from '../../platform/sms';

/** Each fits one SMS, which holds 70 UTF-16 units in Sinhala or Tamil. */
export const CODE_MESSAGES: Record<Language, (code: string) => string> = {
  en: (code) => `${code} is your Makerspace code. Do not share it.`,
  si: (code) => `ඔබේ Makerspace කේතය ${code}. එය කිසිවෙකුට නොදෙන්න.`,
  ta: (code) => `உங்கள் Makerspace குறியீடு ${code}. யாருடனும் பகிர வேண்டாம்.`,
};

/** Sends in the background, so that a reply's timing does not show whether a number is known. */
export function sendCode(ctx: Context, phone: string, code: string, language: Language): void {
  if (!ctx.config.SMS_URL) return;
  sendSms(ctx.config, phone, CODE_MESSAGES[language](code)).catch((err: unknown) =>
    ctx.log.error({ err }, 'The SMS gateway did not take a sign-in code'),
  );
}

const quoted = (reply: string): string => JSON.stringify(reply.slice(0, 500));

/** Sends a sample in each language, and yields a line with the gateway's reply to each. */
export async function* sendTestMessages(config: Config, phone: string): AsyncGenerator<string> {
  for (const [language, write] of Object.entries(CODE_MESSAGES)) {
    const reply = await sendSms(config, phone, write('000000')).catch((error: unknown) => {
      if (!(error instanceof SmsRefusal)) throw error;
      throw new Error(`${error.message}: ${quoted(error.reply())}`);
    });
    yield `${language}: the gateway replied ${quoted(reply)}`;
  }
  if (!config.SMS_OK) yield 'SMS_OK is not set, so any reply with a 2xx status counts as sent.';
}
