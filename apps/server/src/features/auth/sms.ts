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

/** Less than the 15 seconds after which the app gives up, so that it hears the cause. */
const CODE_TIMEOUT_MS = 12_000;

/** Resolves with whether the gateway took it. A failure is logged. */
export async function sendCode(
  ctx: Context,
  phone: string,
  code: string,
  language: Language,
): Promise<boolean> {
  try {
    await sendSms(ctx.config, phone, CODE_MESSAGES[language](code), CODE_TIMEOUT_MS);
    return true;
  } catch (err) {
    ctx.log.error({ err }, 'The SMS gateway did not take a sign-in code');
    return false;
  }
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
