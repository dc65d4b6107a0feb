export const help = {
  help: {
    tutorials: 'How the app works',
    slide: '%{slide} of %{slides}',
    faq: 'Common questions',
    noMatches: 'No question matches. Try another word.',
    contact: 'Contact the authority',
    phone: 'Phone',
    email: 'Email',
    website: 'Website',
  },
};
