// Makers whose phones stop background apps, by the names that they report.
const MAKERS = {
  xiaomi: /xiaomi|redmi|poco/i,
  huawei: /huawei/i,
  honor: /honor/i,
  oppo: /oppo|realme/i,
  oneplus: /oneplus/i,
  vivo: /vivo|iqoo/i,
  samsung: /samsung/i,
  asus: /asus/i,
  nokia: /nokia|hmd/i,
};

export function makerOf(manufacturer) {
  return (
    Object.keys(MAKERS).find((maker) => MAKERS[maker].test(manufacturer)) ??
    "other"
  );
}
