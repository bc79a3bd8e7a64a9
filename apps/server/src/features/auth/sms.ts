import type { Language } from '@makerspace/domain/people';

import type { Config } from '../../platform/config';
import type { Context } from '../../platform/context';

const GATEWAY_TIMEOUT_MS = 15_000;

/** Each fits one SMS, which holds 70 UTF-16 units in Sinhala or Tamil. */
export const CODE_MESSAGES: Record<Language, (code: string) => string> = {
  en: (code) => `${code} is your Makerspace code. Do not share it.`,
  si: (code) => `ඔබේ Makerspace කේතය ${code}. එය කිසිවෙකුට නොදෙන්න.`,
  ta: (code) => `உங்கள் Makerspace குறியீடு ${code}. யாருடனும் பகிர வேண்டாம்.`,
};

async function callGateway(template: string, to: string, text: string): Promise<void> {
  const url = template
    .replaceAll('{to}', encodeURIComponent(to))
    .replaceAll('{text}', encodeURIComponent(text));
  // The address holds the code and the gateway's password, so errors that quote it are not kept.
  const response = await fetch(url, { signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS) }).catch(
    (error: Error & { cause?: { code?: string } }) => {
      throw new Error(`The SMS gateway could not be reached (${error.cause?.code ?? error.name})`);
    },
  );
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
}

/** Sends in the background, so that a reply's timing does not show whether a number is known. */
export function sendCode(ctx: Context, phone: string, code: string, language: Language): void {
  if (!ctx.config.SMS_URL) return;
  callGateway(ctx.config.SMS_URL, phone, CODE_MESSAGES[language](code)).catch((err: unknown) =>
    ctx.log.error({ err }, 'The SMS gateway did not take a sign-in code'),
  );
}

export async function sendTestMessages({ SMS_URL }: Config, phone: string): Promise<void> {
  if (!SMS_URL) throw new Error('SMS_URL is not set');
  for (const write of Object.values(CODE_MESSAGES))
    await callGateway(SMS_URL, phone, write('000000'));
}
