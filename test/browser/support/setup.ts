export { buildPreview as default } from '../../../dev/chromium';
