import { limits } from '../limits';
import type { ServiceStrings } from './types';

const ownWords = `In your own words, at least ${limits.explanationMinLength} characters.`;
const approximate = 'If you are not sure, the year alone is enough.';

export const en = {
  service: {
    complaint: {
      name: 'General complaint',
      when: 'Complain about an employee, or about a department’s service.',
      atHand: ['The date and the place', 'Any photos or papers'],
      usefulFiles: 'Photos, receipts or letters can support your complaint.',
    },
    travelBan: {
      name: 'Travel ban lifting',
      when: 'Ask to remove a travel ban on you, from any country.',
      atHand: ['Your national ID', 'Your passport, even if it has expired'],
      usefulFiles: 'A copy of your passport, or any paper about the ban, can help.',
    },
    detainee: {
      name: 'Detainee inquiry',
      when: 'Ask where a detained person is and what their status is.',
      atHand: [
        'Their full name and their mother’s name',
        'Roughly when they were born and detained',
      ],
      usefulFiles: 'A photo of the detainee, or of their ID, can help to identify them.',
    },
  },
  group: {
    complaint: { who: 'Who it is about', what: 'The incident' },
    travelBan: { who: 'About you', papers: 'Your documents', what: 'Your request' },
    detainee: { who: 'Who is detained', what: 'What happened' },
  },
  field: {
    complaint: {
      subject: 'What is the complaint about?',
      departmentId: 'Department you are complaining about',
      employee: 'Employee’s name or ID',
      incidentDate: 'Date of the incident',
      incidentPlace: 'Place of the incident',
      description: 'What happened?',
    },
    travelBan: {
      fullName: 'Your full name',
      motherName: 'Your mother’s name',
      dateOfBirth: 'Your date of birth',
      nationalId: 'Your national ID number',
      passportNumber: 'Your passport number',
      countryOfResidence: 'Country where you live now',
      reason: 'Reason for the request',
    },
    detainee: {
      fullName: 'Detainee’s full name',
      motherName: 'Detainee’s mother’s name',
      dateOfBirth: 'Detainee’s date of birth',
      relationship: 'The detainee is my…',
      detentionDate: 'Date of detention',
      detentionPlace: 'Place of detention',
      description: 'What do you know about the detention?',
    },
  },
  hint: {
    complaint: { description: ownWords },
    travelBan: {
      fullName: 'The answers on this form are about you, the person under the ban.',
      passportNumber: 'An expired passport is fine.',
      reason: ownWords,
    },
    detainee: {
      dateOfBirth: approximate,
      detentionDate: approximate,
      description: 'Any detail helps: who took them, from where, and when you last had news.',
    },
  },
  choice: {
    complaint: { subject: { employee: 'An employee', service: 'A department’s service' } },
    travelBan: {},
    detainee: {
      relationship: {
        child: 'Son or daughter',
        parent: 'Parent',
        spouse: 'Spouse',
        sibling: 'Brother or sister',
        relative: 'Other relative',
        client: 'Legal client',
        other: 'Someone else',
      },
    },
  },
  missing: { answer: 'Not given', service: 'Request' },
} satisfies ServiceStrings;
