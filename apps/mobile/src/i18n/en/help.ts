export const help = {
  help: { tutorials: 'How the app works', faq: 'Common questions' },
};
