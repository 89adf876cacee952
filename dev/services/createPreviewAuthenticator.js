export { createFakeAuthenticator as createPreviewAuthenticator } from '../../test/fakes/createFakeAuthenticator';
