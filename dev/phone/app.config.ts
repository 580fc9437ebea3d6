export { default } from '@crosspaws/mobile/app.config';
