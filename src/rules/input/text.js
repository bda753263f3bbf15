export function tidyName(text) {
  return text.normalize("NFC").trim();
}

// Upper then lower case makes "ß" meet "SS". Turkish "İ" leaves a dot behind.
function foldCase(name) {
  return name
    .normalize("NFKC")
    .toUpperCase()
    .toLowerCase()
    .replaceAll("i\u0307", "i");
}

export function isSameName(a, b) {
  return foldCase(a) === foldCase(b);
}

// Takes a decimal comma, a typeset minus and a degree sign. NaN if no number.
export function parseNumber(text) {
  const plain = text
    .normalize("NFKC")
    .trim()
    .replace(/^[−–]/, "-")
    .replace(/\s*°$/, "")
    .replace(",", ".");
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

// In a whole number, "1,500", "1.500" and "1 500" can only mean 1500.
export function parseWholeNumber(text) {
  return parseNumber(
    text.trim().replace(/^([1-9]\d{0,2})[,.\s](\d{3})$/, "$1$2"),
  );
}
