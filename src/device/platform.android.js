export { default } from "./android";
