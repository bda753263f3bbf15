import { parsePhoneNumberFromString } from "libphonenumber-js";

// E.164 where possible. Short codes and the like stay as they were written.
export function normaliseNumbers(numbers, region) {
  const normalised = numbers.map((text) => {
    const parsed = parsePhoneNumberFromString(text, region ?? undefined);
    return parsed?.isPossible() ? parsed.number : text.trim();
  });
  return [...new Set(normalised)];
}
