import color from "open-color";

const { gray, red, teal, yellow, white } = color;

export const lightPalette = {
  appBar: teal[9],
  onAppBar: white,
  primary: teal[9],
  onPrimary: white,
  primaryContainer: teal[1],
  onPrimaryContainer: "#04402e",
  inversePrimary: teal[3],
  background: "#f0f7f4",
  surface: white,
  onSurface: gray[9],
  surfaceVariant: gray[1],
  onSurfaceVariant: gray[7],
  inverseSurface: gray[8],
  inverseOnSurface: gray[0],
  outline: gray[6],
  outlineVariant: gray[3],
  error: red[9],
  onError: white,
  warningContainer: yellow[1],
  onWarningContainer: "#5c3c00",
};

export const darkPalette = {
  appBar: "#0a3d30",
  onAppBar: white,
  primary: teal[3],
  onPrimary: "#04291e",
  primaryContainer: "#0f4a3a",
  onPrimaryContainer: teal[1],
  inversePrimary: "#066649",
  background: "#111716",
  surface: "#1d2624",
  onSurface: gray[1],
  surfaceVariant: "#2a3532",
  onSurfaceVariant: gray[5],
  inverseSurface: gray[2],
  inverseOnSurface: gray[9],
  outline: gray[6],
  outlineVariant: "#394541",
  error: red[3],
  onError: "#4a0c0c",
  warningContainer: "#40330d",
  onWarningContainer: yellow[2],
};
