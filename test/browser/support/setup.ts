export { buildPreview as default } from '../../support/chromium';
