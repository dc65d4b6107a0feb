import { accountEndpoints } from './account';
import { contentEndpoints } from './content';
import { copyEndpoint } from './copy';
import { fileEndpoints } from './files';
import { healthEndpoint } from './health';
import { lostNumberEndpoint } from './lostNumber';
import { newsEndpoints } from './news';
import { requestEndpoints } from './requests';
import { reviewerEndpoints } from './reviewer';
import { signInEndpoints } from './signIn';

/** Every route of a real server. The stand-in adds its clock and its texts. */
export const endpoints = [
  ...contentEndpoints,
  ...signInEndpoints,
  ...requestEndpoints,
  copyEndpoint,
  ...fileEndpoints,
  ...accountEndpoints,
  ...newsEndpoints,
  ...reviewerEndpoints,
  lostNumberEndpoint,
  healthEndpoint,
];
