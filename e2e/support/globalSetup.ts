export { forkTestServer as default } from '../../dev/test/forkTestServer';
