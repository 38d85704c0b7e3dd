export { setup as default } from '@sdt/testkit/template';
