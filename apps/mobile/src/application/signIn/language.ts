import type { Locale } from '@complaints/contracts';

import { ignoreFailure } from '../../domain/failure';
import { changePreferences } from '../preferences';
import { refreshProfile, useProfile } from '../session/profile';

/** The account follows, so that its codes, texts and PDF copies come in the same language. */
export function chooseLanguage(language: Locale): void {
  changePreferences({ language });
  if (useProfile.getState().user) refreshProfile().catch(ignoreFailure);
}
