import color from "open-color";

const LOOKS = {
  office: { icon: "briefcase", hue: color.indigo },
  home: { icon: "home", hue: color.teal },
  gym: { icon: "dumbbell", hue: color.orange },
  custom: { icon: "tune-variant", hue: color.grape },
  saveme: { icon: "phone-in-talk", hue: color.pink },
  alarm: { icon: "train", hue: color.blue },
  plain: { icon: "information-outline", hue: color.gray },
};

const FAINT = "33";

export default function looksFor({ dark }) {
  return Object.fromEntries(
    Object.entries(LOOKS).map(([name, { icon, hue }]) => [
      name,
      { icon, color: hue[dark ? 3 : 9], tint: dark ? hue[5] + FAINT : hue[1] },
    ]),
  );
}
