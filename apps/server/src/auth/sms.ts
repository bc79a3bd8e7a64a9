import type { Language } from '@makerspace/domain/people';

import type { Context } from '../context';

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
  const response = await fetch(url, { signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS) });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The gateway answered ${response.status}`);
}

/** Sends in the background, so that a reply's timing does not show whether a number is known. */
export function sendCode(ctx: Context, phone: string, code: string, language: Language): void {
  if (!ctx.config.SMS_URL) return;
  callGateway(ctx.config.SMS_URL, phone, CODE_MESSAGES[language](code)).catch((err: unknown) =>
    ctx.log.error({ err }, 'The SMS gateway did not take a sign-in code'),
  );
}
