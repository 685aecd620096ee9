import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

import { normalizeTypedNumber } from '@/utils/digits';

// The device's region is no guide: students keep their home region with an Australian SIM.
const DEFAULT_COUNTRY = 'AU';
const INTERNATIONAL_PREFIX = /^\(?(\+|00)/;

/** The state of a phone field: the selected country and the text as typed. */
export type PhoneInput = { country: CountryCode; text: string };

export function createEmptyPhoneInput(): PhoneInput {
  return { country: DEFAULT_COUNTRY, text: '' };
}

function parsePhone(text: string, country?: CountryCode) {
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber : undefined;
}

/** Moves the country code of a pasted or autofilled international number to the country picker. */
export function updatePhoneText(input: PhoneInput, text: string): PhoneInput {
  const phoneNumber = parsePhone(normalizeTypedNumber(text));
  if (!phoneNumber?.country) return { ...input, text };
  return { country: phoneNumber.country, text: phoneNumber.nationalNumber };
}

/** Returns the number with its country code. The server decides whether it is a valid mobile. */
export function toInternationalPhone({ country, text }: PhoneInput): string {
  const normalizedText = normalizeTypedNumber(text);
  const phoneNumber = parsePhone(normalizedText, country);
  if (phoneNumber) return phoneNumber.number;
  if (INTERNATIONAL_PREFIX.test(normalizedText)) return normalizedText;
  return `+${getCountryCallingCode(country)} ${normalizedText}`;
}

/** Formats an E.164 number as `+61 491 570 156`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
