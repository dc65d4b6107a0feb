import { ApplicantPhoneBody } from '@complaints/contracts';

import { moveApplicant } from '../../application/accounts/lostNumber';
import type { Endpoint } from '../endpoint';

export const lostNumberEndpoint: Endpoint = {
  method: 'POST',
  url: '/admin/requests/:id/applicant-phone',
  audience: 'admin',
  summary: "Move the applicant's account to a new number, once you have checked who is asking",
  body: ApplicantPhoneBody,
  example: { phone: '+447700900456', reason: 'Lost SIM. ID card checked at the front desk.' },
  answers: [[204]],
  refusals: ['phoneTaken'],
  handle: ({ context, reviewer, id, body }) => moveApplicant(context, reviewer, id, body),
};
