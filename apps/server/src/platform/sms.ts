import type { Config } from './config';

const GATEWAY_TIMEOUT_MS = 15_000;

/** The gateway answered, and did not take the text. */
export class SmsRefusal extends Error {
  readonly #reply: string;

  constructor(message: string, reply: string) {
    super(message);
    this.#reply = reply;
  }

  /** It may quote the number and the text, so it is hidden from the log. */
  reply(): string {
    return this.#reply;
  }
}

/** The address holds the text and the gateway's password, so errors that quote it are not kept. */
function unreachable(error: Error & { cause?: { code?: string } }): never {
  throw new Error(`The SMS gateway could not be reached (${error.cause?.code ?? error.name})`);
}

/** Hands one text to the operator's gateway, and resolves with its reply if it took it. */
export async function sendSms(
  { SMS_URL, SMS_OK }: Config,
  phone: string,
  text: string,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): Promise<string> {
  if (!SMS_URL) throw new Error('SMS_URL is not set');
  const url = SMS_URL.replaceAll('{to}', encodeURIComponent(phone))
    .replaceAll('{to_digits}', phone.replace('+', ''))
    .replaceAll('{to_local}', phone.replace('+94', '0'))
    .replaceAll('{text}', encodeURIComponent(text));
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, { signal }).catch(unreachable);
  const reply = (await response.text().catch(unreachable)).trim();
  if (!response.ok) throw new SmsRefusal(`The SMS gateway answered ${response.status}`, reply);
  if (SMS_OK && !SMS_OK.test(reply)) {
    throw new SmsRefusal("The SMS gateway's reply does not match SMS_OK", reply);
  }
  return reply;
}
