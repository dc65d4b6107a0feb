import { check } from '../check';
import { serviceForms } from '../services';

export const rules = { today: '2027-01-06', isDepartment: (id) => id === 'traffic' };

export const seeded = { seed: 2027, numRuns: 300 };

export const forms = {
  complaint: {
    subject: 'service',
    departmentId: 'traffic',
    employee: null,
    incidentDate: '2026-12-01',
    incidentPlace: 'Harbour Street',
    description: 'The counter closed two hours early.',
  },
  travelBan: {
    fullName: 'Karim Mansour',
    motherName: 'هدى صالح',
    dateOfBirth: '1990-01-01',
    nationalId: '01020304050',
    passportNumber: 'N0077',
    countryOfResidence: 'DE',
    reason: 'I would like to visit my mother.',
  },
  detainee: {
    fullName: 'سامر الخطيب',
    motherName: 'أمينة درويش',
    dateOfBirth: '1991',
    relationship: 'child',
    detentionDate: '2013',
    detentionPlace: null,
    description: '؟',
  },
};

export const checkForm = (service, changes) =>
  check(serviceForms[service], { ...forms[service], ...changes }, rules);

export const reasonsOf = (checked) => (checked.ok ? {} : checked.fields);

export const inDigitsFrom = (zero, text) =>
  text.replace(/\d/g, (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit)));
