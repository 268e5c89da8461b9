// NativeWind runs the Tailwind CLI in the project root, where the CLI looks for this file.
export { default } from '../mobile/tailwind.config';
