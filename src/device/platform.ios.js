export { default } from "./ios";
