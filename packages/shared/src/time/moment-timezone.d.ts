// The build of moment-timezone that holds no zones ships without types.

declare module 'moment-timezone/moment-timezone.js' {
  export { default } from 'moment-timezone';
}
