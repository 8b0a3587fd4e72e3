import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { HttpError } from '../http/problem.js';

/**
 * Returns the E.164 form of a mobile number as people write it. `regionCode` resolves a number
 * that has no country code.
 */
export function parseMobileNumber(text: string, regionCode = ''): string {
  const defaultCountry = isSupportedCountry(regionCode) ? regionCode : undefined;
  // Most countries dial 00 where others write +. Those that do not still parse by defaultCountry.
  const phoneNumber = [text, text.replace(/^00/, '+')]
    .map((candidate) => parsePhoneNumberFromString(candidate, defaultCountry))
    .find((candidate) => candidate?.isValid());
  if (!phoneNumber) {
    throw new HttpError(
      400,
      'invalid_phone_number',
      'phoneNumber is not a mobile number in international format or in the format of regionCode',
    );
  }
  return phoneNumber.number;
}
