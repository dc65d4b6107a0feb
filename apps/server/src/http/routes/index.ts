import { accountEndpoints } from './account';
import { contentEndpoints } from './content';
import { fileEndpoints } from './files';
import { requestEndpoints } from './requests';
import { reviewerEndpoints } from './reviewer';
import { signInEndpoints } from './signIn';

/** Every route of a real server. The stand-in adds its clock. */
export const endpoints = [
  ...contentEndpoints,
  ...signInEndpoints,
  ...requestEndpoints,
  ...fileEndpoints,
  ...accountEndpoints,
  ...reviewerEndpoints,
];
